import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SlotList } from '@/src/api/generated/sdk';
import { Banner, FieldFrame, SelectField } from '@/src/components/ui';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useLanguage } from '@/src/hooks/useLanguage';
import { useServices } from '@/src/hooks/useServices';
import { getSlotDate } from '@/src/rules/slotStart';

import { formatWeekday } from '../../rules/slotTime';
import { TimeZoneNote } from '../TimeZoneNote';
import { SlotGrid } from './SlotGrid';

interface SlotPickerProps {
  slots: SlotList;
  firstSlotStart: string;
  slotStart: string;
  onChange: (slotStart: string) => void;
}

/** A date, at first the earliest with a free slot, and that day's slots. */
export function SlotPicker({
  slots,
  firstSlotStart,
  slotStart,
  onChange,
}: SlotPickerProps): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatDate } = useFormatters();
  const language = useLanguage();
  const { DatePicker } = useServices();
  const [date, setDate] = useState(getSlotDate(slotStart || firstSlotStart));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const slotStarts = slots.items.map((slot) => slot.slotStart);
  const daySlotStarts = slotStarts.filter((start) => getSlotDate(start) === date);
  const suggestedDate = getSlotDate(
    slotStarts.find((start) => getSlotDate(start) > date) ?? firstSlotStart,
  );

  function selectDate(selectedDate: string): void {
    if (selectedDate !== date) {
      setDate(selectedDate);
      onChange('');
    }
  }

  return (
    <>
      <SelectField
        label={t('form.date')}
        counter={formatWeekday(date, language)}
        value={formatDate(date)}
        placeholder=""
        icon="calendar-today"
        onPress={() => setIsPickerOpen(true)}
      />
      {daySlotStarts[0] ? (
        <FieldFrame label={t('fields.slotStart')}>
          <TimeZoneNote slotStart={daySlotStarts[0]} />
          <SlotGrid slotStarts={daySlotStarts} value={slotStart} onChange={onChange} />
        </FieldFrame>
      ) : (
        <Banner
          tone="warning"
          icon="event-busy"
          message={t('form.noSlotsOnDate')}
          action={{
            label: t('form.showDate', { date: formatDate(suggestedDate) }),
            onPress: () => selectDate(suggestedDate),
          }}
        />
      )}
      <DatePicker
        isOpen={isPickerOpen}
        title={t('form.datePicker')}
        value={date}
        minimumDate={slots.firstDate}
        maximumDate={slots.lastDate}
        locale={language}
        onChange={selectDate}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
