export { AppointmentCard } from './components/AppointmentCard';
export { useAppointmentGroups } from './hooks/useAppointmentGroups';
export { useAppointments } from './hooks/useAppointments';
export type { AppointmentGroups } from './rules/appointmentState';
export { appointmentsScreens } from './screens/appointmentsScreens';
