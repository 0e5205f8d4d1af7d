import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/src/components/layout';
import { QueryContent } from '@/src/components/query';
import { Button, OutcomeHeader, SkeletonCards } from '@/src/components/ui';
import type { ScreenProps } from '@/src/types/routes';

import { AppointmentSummary } from '../components/AppointmentSummary';
import { useAppointment } from '../hooks/useAppointment';

export function AppointmentConfirmationScreen({
  route,
  navigation,
}: ScreenProps<'AppointmentConfirmation'>): ReactElement {
  const { t } = useTranslation(['appointments', 'appeals']);
  const appointmentQuery = useAppointment(route.params.appointmentId);

  return (
    <ScrollScreen>
      <OutcomeHeader
        icon="event-available"
        tone="success"
        title={t('confirmation.title')}
        message={t('confirmation.message')}
      />
      <QueryContent query={appointmentQuery} skeleton={<SkeletonCards count={1} />}>
        {(appointment) => <AppointmentSummary appointment={appointment} />}
      </QueryContent>
      <Button
        label={t('appeals:list.open')}
        onPress={() => navigation.popTo('MyAppeals', { filter: 'all' })}
      />
    </ScrollScreen>
  );
}
