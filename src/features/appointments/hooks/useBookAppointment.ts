import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { type Appointment, bookAppointment } from '@/src/api/generated/sdk';
import { useAccountId } from '@/src/hooks/useAccountId';
import { useApiClient } from '@/src/hooks/useApiClient';

import { cacheAppointment, invalidateAppointments } from '../api/appointmentCache';
import type { BookingValues } from '../rules/bookingSchema';

export type BookingMutation = UseMutationResult<Appointment, Error, BookingValues>;

/** Sends the same values under the same id, so a retry after a lost response finds its booking. */
export function useBookAppointment(): BookingMutation {
  const apiClient = useApiClient();
  const accountId = useAccountId();
  const queryClient = useQueryClient();
  const idsByValuesRef = useRef(new Map<string, string>());

  async function sendBooking(values: BookingValues, id = randomUUID()): Promise<Appointment> {
    idsByValuesRef.current.set(JSON.stringify(values), id);
    return (await bookAppointment({ client: apiClient, body: { ...values, id } })).data;
  }

  return useMutation({
    async mutationFn(values) {
      const appointment = await sendBooking(
        values,
        idsByValuesRef.current.get(JSON.stringify(values)),
      );
      // The earlier attempt arrived, and its booking has been cancelled since.
      return appointment.status === 'cancelled' ? sendBooking(values) : appointment;
    },
    onSuccess: (appointment) => cacheAppointment(queryClient, appointment),
    onSettled: (_appointment, _error, { officeId }) =>
      invalidateAppointments(queryClient, accountId, officeId),
  });
}
