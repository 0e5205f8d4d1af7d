import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listStories, type Story } from '@/src/api/generated/sdk';
import { useApiClient } from '@/src/hooks/useApiClient';

export function useStories(): UseQueryResult<Story[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['stories'],
    queryFn: async ({ signal }) => (await listStories({ client: apiClient, signal })).data.items,
  });
}
