import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SlotList } from '@/src/api/generated/sdk';
import { useApiClient } from '@/src/hooks/useApiClient';

import { getSlotsQueryOptions } from '../api/appointmentQueries';

export function useSlots(officeId: string): UseQueryResult<SlotList> {
  return useQuery(getSlotsQueryOptions(useApiClient(), officeId));
}
