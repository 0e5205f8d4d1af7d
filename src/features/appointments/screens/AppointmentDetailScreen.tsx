import type { ReactElement } from 'react';

import { ScrollScreen } from '@/src/components/layout';
import { QueryContent, StaleDataBanner } from '@/src/components/query';
import { SkeletonDetails } from '@/src/components/ui';
import type { ScreenProps } from '@/src/types/routes';

import { AppointmentDetails } from '../components/AppointmentDetails';
import { useAppointment } from '../hooks/useAppointment';

export function AppointmentDetailScreen({ route }: ScreenProps<'AppointmentDetail'>): ReactElement {
  const appointmentQuery = useAppointment(route.params.appointmentId);

  return (
    <ScrollScreen onRefresh={appointmentQuery.refetch}>
      <StaleDataBanner query={appointmentQuery} />
      <QueryContent query={appointmentQuery} skeleton={<SkeletonDetails />}>
        {(appointment) => <AppointmentDetails key={appointment.id} appointment={appointment} />}
      </QueryContent>
    </ScrollScreen>
  );
}
