import NativeDatePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, Sheet } from '@/src/components/ui';
import { usePalette, usePaletteScheme } from '@/src/context/PaletteContext';

import type { DatePickerProps } from './DatePickerProps';

/** The native pickers take instants in the phone's zone; `new Date(date)` would parse as UTC. */
function toLocalNoon(date: string): Date {
  return dayjs(date).hour(12).toDate();
}

function getDateRange(props: DatePickerProps): { minimumDate: Date; maximumDate: Date } {
  return {
    minimumDate: dayjs(props.minimumDate).startOf('day').toDate(),
    maximumDate: dayjs(props.maximumDate).endOf('day').toDate(),
  };
}

function confirmDate({ onChange, onClose }: DatePickerProps, date: Date): void {
  onChange(dayjs(date).format('YYYY-MM-DD'));
  onClose();
}

export function DeviceDatePicker(props: DatePickerProps): ReactElement | null {
  if (Platform.OS === 'android') {
    return props.isOpen ? <AndroidDateDialog {...props} /> : null;
  }
  return (
    <Sheet isVisible={props.isOpen} title={props.title} onClose={props.onClose}>
      <IosCalendar {...props} />
    </Sheet>
  );
}

/** The library's component reopens the dialog, losing the selection, when a callback changes. */
function AndroidDateDialog(props: DatePickerProps): null {
  const handleValueChange = useEffectEvent((date: Date) => confirmDate(props, date));
  const handleDismiss = useEffectEvent(() => props.onClose());
  const getDates = useEffectEvent(() => ({
    value: toLocalNoon(props.value),
    ...getDateRange(props),
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDates(),
      mode: 'date',
      onValueChange: (_event, date) => handleValueChange(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

/** iOS also reports a change when the month wheel turns, so a button confirms the date. */
function IosCalendar(props: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const paletteScheme = usePaletteScheme();
  const [date, setDate] = useState(toLocalNoon(props.value));
  return (
    <>
      <NativeDatePicker
        {...getDateRange(props)}
        mode="date"
        display="inline"
        value={date}
        locale={props.locale}
        accentColor={palette.accent}
        themeVariant={paletteScheme}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
      />
      <Button label={t('done')} onPress={() => confirmDate(props, date)} />
    </>
  );
}
