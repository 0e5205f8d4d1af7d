import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Appeal } from '@/src/api/generated/sdk';
import { useAccountId } from '@/src/hooks/useAccountId';
import { useApiClient } from '@/src/hooks/useApiClient';

import { findListedAppeal } from '../api/appealCache';
import { getAppealQueryOptions } from '../api/appealQueries';

/** Starts from the copy in a loaded list, so each listed appeal opens at once, also offline. */
export function useAppeal(appealId: string, { isEnabled = true } = {}): UseQueryResult<Appeal> {
  const accountId = useAccountId();
  const queryClient = useQueryClient();
  return useQuery({
    ...getAppealQueryOptions(useApiClient(), accountId, appealId),
    enabled: isEnabled,
    initialData: () => findListedAppeal(queryClient, accountId, appealId)?.appeal,
    initialDataUpdatedAt: () => findListedAppeal(queryClient, accountId, appealId)?.updatedAtMs,
  });
}
