import type { UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/src/api';
import { zAppealEventKind } from '@/src/api/generated/schemas/zod.gen';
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
      // A newer server can send a kind that this version cannot display.
      const events = data.items.filter(({ kind }) => zAppealEventKind.options.includes(kind));
      return { events, appealUpdatedAt: updatedAt };
    },
  };
}
