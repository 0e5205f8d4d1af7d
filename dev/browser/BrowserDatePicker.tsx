import dayjs, { type Dayjs } from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable, AppText, Sheet } from '@/src/components/ui';
import type { DatePickerProps } from '@/src/services';

import { useStyles } from './styles/BrowserDatePicker.styles';

/** dayjs's day numbers, from Monday. */
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

function groupDaysByMonth({
  minimumDate,
  maximumDate,
  locale,
}: DatePickerProps): [string, Dayjs[]][] {
  const firstDay = dayjs(minimumDate).locale(locale);
  const dayCount = dayjs(maximumDate).diff(firstDay, 'day') + 1;
  const days = Array.from({ length: dayCount }, (_, index) => firstDay.add(index, 'day'));
  return [...Map.groupBy(days, (day) => day.format('MMMM YYYY'))];
}

/** A calendar of the allowed days. Each is a button named like "5 March 2027". */
export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const styles = useStyles();

  function renderDay(day: Dayjs, index: number): ReactElement {
    const date = day.format('YYYY-MM-DD');
    const isSelected = date === props.value;
    const skippedCellCount = index === 0 ? WEEKDAYS.indexOf(day.day()) : 0;
    return (
      <AppPressable
        key={date}
        aria-label={day.format('D MMMM YYYY')}
        style={[
          styles.cell,
          isSelected && styles.selectedCell,
          { marginLeft: `${(skippedCellCount * 100) / WEEKDAYS.length}%` },
        ]}
        onPress={() => {
          props.onChange(date);
          props.onClose();
        }}
      >
        <AppText variant="bodyStrong" color={isSelected ? 'onAccent' : 'heading'}>
          {day.date()}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <Sheet isVisible={props.isOpen} title={props.title} onClose={props.onClose}>
      {groupDaysByMonth(props).map(([monthName, days]) => (
        <View key={monthName}>
          <AppText variant="subheading" style={styles.monthName}>
            {monthName}
          </AppText>
          <View style={styles.grid}>
            {WEEKDAYS.map((weekday) => (
              <View key={weekday} style={styles.cell}>
                <AppText variant="caption">
                  {dayjs().locale(props.locale).day(weekday).format('dd')}
                </AppText>
              </View>
            ))}
            {days.map(renderDay)}
          </View>
        </View>
      ))}
    </Sheet>
  );
}
