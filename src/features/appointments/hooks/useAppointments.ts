import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Appointment } from '@/src/api/generated/sdk';
import { useAccountId } from '@/src/hooks/useAccountId';
import { useApiClient } from '@/src/hooks/useApiClient';

import { getAppointmentListQueryOptions } from '../api/appointmentQueries';

export function useAppointments(): UseQueryResult<Appointment[]> {
  return useQuery(getAppointmentListQueryOptions(useApiClient(), useAccountId()));
}
