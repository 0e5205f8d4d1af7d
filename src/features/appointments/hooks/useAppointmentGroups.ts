import { useCurrentMinuteMs } from '@/src/hooks/useCurrentMinuteMs';

import { type AppointmentGroups, groupAppointments } from '../rules/appointmentState';
import { useAppointments } from './useAppointments';

/** Both groups are empty until the appointments have loaded. */
export function useAppointmentGroups(): AppointmentGroups {
  return groupAppointments(useAppointments().data ?? [], useCurrentMinuteMs());
}
