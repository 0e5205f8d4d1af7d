import type { UseQueryOptions } from '@tanstack/react-query';

import { createPinnedKey } from '@/src/api';
import type { ApiClient } from '@/src/api';
import { listOffices } from '@/src/api/generated/sdk';
import type { Office } from '@/src/api/generated/sdk';

const DIRECTORY_STALE_TIME_MS = 10 * 60_000;

export function getOfficesQueryOptions(apiClient: ApiClient): UseQueryOptions<Office[]> {
  return {
    queryKey: createPinnedKey('offices'),
    queryFn: async () => (await listOffices({ client: apiClient })).data.items,
    staleTime: DIRECTORY_STALE_TIME_MS,
  };
}
