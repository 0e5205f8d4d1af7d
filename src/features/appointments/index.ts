export { AppointmentCard } from './components/AppointmentCard';
export { useAppointments } from './hooks/useAppointments';
export { groupAppointments } from './rules/appointmentState';
export { appointmentsScreens } from './screens/appointmentsScreens';
