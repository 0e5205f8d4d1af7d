import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/src/api';
import { type Appeal, type AppealEvent, listAppealEvents } from '@/src/api/generated/sdk';
import { createAppealKey } from '@/src/features/appeals';

interface Timeline {
  events: AppealEvent[];
  /** The appeal's `updatedAt` when the events were requested. */
  appealUpdatedAt: string;
}

export function getTimelineQueryOptions(
  apiClient: ApiClient,
  { id, userId, updatedAt }: Appeal,
): UseQueryOptions<Timeline> {
  return {
    queryKey: [...createAppealKey(userId, id), 'timeline'],
    queryFn: async ({ signal }) => {
      const { data } = await listAppealEvents({ client: apiClient, path: { id }, signal });
      return { events: data.items, appealUpdatedAt: updatedAt };
    },
  };
}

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
    if (signal.aborted) return;
    const options = getTimelineQueryOptions(apiClient, appeal);
    const { appealUpdatedAt } = await queryClient.ensureQueryData(options);
    if (appealUpdatedAt !== appeal.updatedAt && !signal.aborted) {
      await queryClient.fetchQuery(options);
    }
  }
}
