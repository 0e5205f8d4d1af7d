import type { ScreenDefinition } from '@/src/types/routes';

import { AppointmentConfirmationScreen } from './AppointmentConfirmationScreen';
import { AppointmentDetailScreen } from './AppointmentDetailScreen';
import { BookAppointmentScreen } from './BookAppointmentScreen';

export const appointmentsScreens: ScreenDefinition[] = [
  {
    name: 'BookAppointment',
    component: BookAppointmentScreen,
    titleKey: 'appointments:book.title',
    path: 'book-appointment',
    requiresSignIn: true,
  },
  {
    name: 'AppointmentConfirmation',
    component: AppointmentConfirmationScreen,
    titleKey: 'appeals:confirmation.title',
    requiresSignIn: true,
  },
  {
    name: 'AppointmentDetail',
    component: AppointmentDetailScreen,
    titleKey: 'appointments:title',
    path: 'appointments/:appointmentId',
    requiresSignIn: true,
  },
];
