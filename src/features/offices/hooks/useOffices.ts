import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import type { Office } from '@/src/api/generated/sdk';
import { useApiClient } from '@/src/hooks/useApiClient';

import { getOfficesQueryOptions } from '../api/officeQueries';

/** Returns the whole office directory, from the cache when offline. */
export function useOffices(): UseQueryResult<Office[]> {
  return useQuery(getOfficesQueryOptions(useApiClient()));
}
