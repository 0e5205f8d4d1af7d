import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { type Appointment, cancelAppointment } from '@/src/api/generated/sdk';
import { useToast } from '@/src/components/ui';
import { useApiClient } from '@/src/hooks/useApiClient';

import { cacheAppointment, invalidateAppointments } from '../api/appointmentCache';

export function useCancelAppointment(
  appointment: Appointment,
): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation('appointments');
  const showToast = useToast();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => cancelAppointment({ client: apiClient, path: { id: appointment.id } }),
    onSuccess() {
      cacheAppointment(queryClient, { ...appointment, status: 'cancelled', canCancel: false });
      showToast(t('cancellation.done'));
    },
    onSettled: () => invalidateAppointments(queryClient, appointment.userId, appointment.officeId),
  });
}
