import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Card, FormSection, IconText } from '@/src/components/ui';
import { OfficeField, useOffices } from '@/src/features/offices';
import { useCurrentMinuteMs } from '@/src/hooks/useCurrentMinuteMs';
import { useFormatters } from '@/src/hooks/useFormatters';

import { useAppointments } from '../../hooks/useAppointments';
import type { BookingMutation } from '../../hooks/useBookAppointment';
import { findFutureBooking } from '../../rules/appointmentState';
import type { BookingValues } from '../../rules/bookingSchema';
import { isSlotRefusal } from '../../rules/slotRefusal';
import { SlotField } from './SlotField';

export function OfficeAndTimeSections({ booking }: { booking: BookingMutation }): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatSlotStart } = useFormatters();
  const navigation = useNavigation();
  const nowMs = useCurrentMinuteMs();
  const { control, setValue } = useFormContext<BookingValues>();
  const [officeId, slotStart] = useWatch({ control, name: ['officeId', 'slotStart'] });
  const office = useOffices().data?.find(({ id }) => id === officeId);
  const appointments = useAppointments().data;
  // Once a request is sent, the list can hold the booking that it has just made.
  const existingBooking =
    booking.isPending || booking.isSuccess
      ? undefined
      : findFutureBooking(appointments, officeId, nowMs);

  function selectSlot(selectedSlotStart: string): void {
    setValue('slotStart', selectedSlotStart);
    if (booking.isError) {
      booking.reset();
    }
  }

  function selectOffice(selectedOfficeId: string): void {
    if (selectedOfficeId !== officeId) {
      setValue('officeId', selectedOfficeId);
      selectSlot('');
    }
  }

  return (
    <>
      <Card>
        <OfficeField label={t('fields.officeId')} officeId={officeId} onChange={selectOffice} />
        {office && <IconText icon="place" text={office.address} />}
        {office && !office.acceptsBookings && (
          <Banner
            tone="warning"
            title={t('unavailable.title')}
            message={t('unavailable.hint')}
            action={{
              label: t('unavailable.action'),
              onPress: () => navigation.navigate('OfficeDetail', { officeId }),
            }}
          />
        )}
        {existingBooking && (
          <Banner
            tone="warning"
            title={t('existing.title')}
            message={t('existing.hint', { time: formatSlotStart(existingBooking.slotStart) })}
            action={{
              label: t('existing.action'),
              onPress: () =>
                navigation.navigate('AppointmentDetail', { appointmentId: existingBooking.id }),
            }}
          />
        )}
      </Card>
      {office?.acceptsBookings && !existingBooking && (
        <FormSection title={t('form.timeSection')}>
          {isSlotRefusal(booking.error) && (
            <Banner tone="danger" title={t('slotTaken.title')} message={t('slotTaken.hint')} />
          )}
          <SlotField
            key={officeId}
            officeId={officeId}
            slotStart={slotStart}
            onChange={selectSlot}
          />
        </FormSection>
      )}
    </>
  );
}
