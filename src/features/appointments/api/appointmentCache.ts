import type { QueryClient } from '@tanstack/react-query';

import type { Appointment } from '@/src/api/generated/sdk';

import {
  createAppointmentKey,
  createAppointmentListKey,
  createAppointmentsKey,
  createSlotsKey,
} from './appointmentQueries';

/** Reloads the account's appointments, and the free slots of `officeId`. */
export function invalidateAppointments(
  queryClient: QueryClient,
  accountId: string,
  officeId: string,
): void {
  void queryClient.invalidateQueries({ queryKey: createAppointmentsKey(accountId) });
  void queryClient.invalidateQueries({ queryKey: createSlotsKey(officeId) });
}

/** Shows a change at once, even if the network is lost before the queries reload. */
export function cacheAppointment(queryClient: QueryClient, appointment: Appointment): void {
  const { id, userId } = appointment;
  queryClient.setQueryData(createAppointmentKey(userId, id), appointment);
  queryClient.setQueryData<Appointment[]>(
    createAppointmentListKey(userId),
    (appointments) =>
      appointments && [appointment, ...appointments.filter((other) => other.id !== id)],
  );
}
