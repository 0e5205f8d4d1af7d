import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/src/api';
import type { Appeal } from '@/src/api/generated/sdk';

import { getTimelineQueryOptions } from './timelineQueries';

interface CacheOptions {
  apiClient: ApiClient;
  queryClient: QueryClient;
  signal: AbortSignal;
}

/** Fetches each timeline that is not stored or is outdated, one at a time, up to the first failure. */
export async function cacheTimelines(
  appeals: readonly Appeal[],
  { apiClient, queryClient, signal }: CacheOptions,
): Promise<void> {
  for (const appeal of appeals) {
    if (signal.aborted) {
      return;
    }
    const options = getTimelineQueryOptions(apiClient, appeal);
    const { appealUpdatedAt } = await queryClient.ensureQueryData(options);
    if (appealUpdatedAt !== appeal.updatedAt && !signal.aborted) {
      await queryClient.fetchQuery(options);
    }
  }
}
