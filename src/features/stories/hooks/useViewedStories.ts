import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { readStoredValue, writeStoredValue } from '@/src/storage/keyValueStore';

const STORAGE_KEY = 'viewedStories';
// Well above the 30 stories that the server lists.
const MAX_VIEWED_COUNT = 200;

const viewedIdsOptions = queryOptions({
  queryKey: [STORAGE_KEY],
  queryFn: async () => (await readStoredValue(STORAGE_KEY, z.array(z.string()))) ?? [],
  staleTime: Infinity,
  persister: undefined,
});

interface ViewedStories {
  viewedIds: string[];
  markViewed: (storyId: string) => void;
}

export function useViewedStories(): ViewedStories {
  const queryClient = useQueryClient();
  const { data: viewedIds = [] } = useQuery(viewedIdsOptions);

  const { mutate: markViewed } = useMutation({
    scope: { id: STORAGE_KEY },
    mutationFn: async (storyId: string) => {
      const storedIds = await queryClient.ensureQueryData(viewedIdsOptions);
      const updatedIds = [...new Set([storyId, ...storedIds])].slice(0, MAX_VIEWED_COUNT);
      queryClient.setQueryData(viewedIdsOptions.queryKey, updatedIds);
      await writeStoredValue(STORAGE_KEY, updatedIds);
    },
  });

  return { viewedIds, markViewed };
}
