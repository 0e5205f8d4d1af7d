import type { QueryKey, UseQueryOptions } from '@tanstack/react-query';

import { type ApiClient, createPrivateKey } from '@/src/api';
import {
  type Appointment,
  getAppointment,
  listAppointments,
  listSlots,
  type SlotList,
} from '@/src/api/generated/sdk';

const MAX_PAGE_SIZE = 100;

/** The prefix of every query on an account's appointments. */
export function createAppointmentsKey(accountId: string): QueryKey {
  return createPrivateKey(accountId, 'appointments');
}

export function createAppointmentListKey(accountId: string): QueryKey {
  return [...createAppointmentsKey(accountId), 'list'];
}

export function createAppointmentKey(accountId: string, appointmentId: string): QueryKey {
  return [...createAppointmentsKey(accountId), 'detail', appointmentId];
}

export function createSlotsKey(officeId: string): QueryKey {
  return ['slots', officeId];
}

/** Loads every page: a person has few appointments, and My Appeals interleaves them with appeals. */
export function getAppointmentListQueryOptions(
  apiClient: ApiClient,
  accountId: string,
): UseQueryOptions<Appointment[]> {
  return {
    queryKey: createAppointmentListKey(accountId),
    async queryFn({ signal }) {
      const appointments: Appointment[] = [];
      for (let page = 1, hasMore = true; hasMore; page += 1) {
        const query = { page, size: MAX_PAGE_SIZE };
        const { data } = await listAppointments({ client: apiClient, query, signal });
        appointments.push(...data.items);
        hasMore = data.hasMore;
      }
      return appointments;
    },
  };
}

export function getAppointmentQueryOptions(
  apiClient: ApiClient,
  accountId: string,
  appointmentId: string,
): UseQueryOptions<Appointment> {
  return {
    queryKey: createAppointmentKey(accountId, appointmentId),
    queryFn: async ({ signal }) =>
      (await getAppointment({ client: apiClient, path: { id: appointmentId }, signal })).data,
  };
}

export function getSlotsQueryOptions(
  apiClient: ApiClient,
  officeId: string,
): UseQueryOptions<SlotList> {
  return {
    queryKey: createSlotsKey(officeId),
    queryFn: async ({ signal }) =>
      (await listSlots({ client: apiClient, path: { id: officeId }, signal })).data,
    // Slots from an earlier visit to the form would offer times that are taken or past.
    persister: undefined,
    gcTime: 0,
  };
}
