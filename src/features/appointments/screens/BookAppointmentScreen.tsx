import type { ReactElement } from 'react';

import type { ScreenProps } from '@/src/types/routes';

import { BookingForm } from '../components/booking/BookingForm';

export function BookAppointmentScreen({ route }: ScreenProps<'BookAppointment'>): ReactElement {
  return <BookingForm initialOfficeId={route.params?.officeId ?? ''} />;
}
