import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appointment } from '@/src/api/generated/sdk';
import { Banner, Button, Card, DetailRow } from '@/src/components/ui';
import { OfficeContacts, RouteButton } from '@/src/features/offices';
import { useCurrentMinuteMs } from '@/src/hooks/useCurrentMinuteMs';

import { getAppointmentState } from '../rules/appointmentState';
import { AppointmentSummary } from './AppointmentSummary';
import { CancellationSection } from './CancellationSection';

export function AppointmentDetails({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { office, visitorName, reason, cancellationReason } = appointment;
  const isUpcoming = getAppointmentState(appointment, useCurrentMinuteMs()) === 'booked';

  return (
    <>
      {cancellationReason ? (
        <Banner
          tone="warning"
          icon="event-busy"
          title={t('detail.cancelledByOffice')}
          message={cancellationReason}
        />
      ) : null}
      <AppointmentSummary appointment={appointment}>
        {isUpcoming ? (
          <RouteButton office={office} />
        ) : (
          <Button
            icon="event"
            label={t('detail.bookAgain')}
            onPress={() => navigation.navigate('BookAppointment', { officeId: office.id })}
          />
        )}
      </AppointmentSummary>
      <Card>
        {visitorName ? <DetailRow label={t('fields.visitorName')} value={visitorName} /> : null}
        <DetailRow label={t('fields.reason')} value={reason} />
      </Card>
      <OfficeContacts phones={office.phones} email={office.email} />
      {isUpcoming && <CancellationSection appointment={appointment} />}
    </>
  );
}
