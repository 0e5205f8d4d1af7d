import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Appointment } from '@/src/api/generated/sdk';
import { useAccountId } from '@/src/hooks/useAccountId';
import { useApiClient } from '@/src/hooks/useApiClient';

import { createAppointmentListKey, getAppointmentQueryOptions } from '../api/appointmentQueries';

/** Starts from the copy in the list, so each listed appointment opens at once, also offline. */
export function useAppointment(appointmentId: string): UseQueryResult<Appointment> {
  const accountId = useAccountId();
  const queryClient = useQueryClient();
  const listKey = createAppointmentListKey(accountId);
  return useQuery({
    ...getAppointmentQueryOptions(useApiClient(), accountId, appointmentId),
    initialData: () =>
      queryClient.getQueryData<Appointment[]>(listKey)?.find(({ id }) => id === appointmentId),
    initialDataUpdatedAt: () => queryClient.getQueryState(listKey)?.dataUpdatedAt,
  });
}
