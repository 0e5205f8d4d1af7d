import type { UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/src/api';
import { listStories, type Story } from '@/src/api/generated/sdk';

export function getStoriesQueryOptions(apiClient: ApiClient): UseQueryOptions<Story[]> {
  return {
    queryKey: ['stories'],
    queryFn: async ({ signal }) => (await listStories({ client: apiClient, signal })).data.items,
  };
}
