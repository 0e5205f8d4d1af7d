import type { UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/src/api';
import { type Appeal, type AppealEvent, listAppealEvents } from '@/src/api/generated/sdk';
import { createAppealKey } from '@/src/features/appeals';

export interface Timeline {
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
