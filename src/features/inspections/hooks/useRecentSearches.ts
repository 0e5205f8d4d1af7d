import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { getAccountKeyPrefix } from '@/src/api';
import { useSession } from '@/src/hooks/useSession';
import { readStoredValue, writeStoredValue } from '@/src/storage/keyValueStore';

const searchesSchema = z.array(z.string());

interface RecentSearches {
  searches: string[];
  saveSearches: (searches: string[]) => void;
}

/** Each account has its own list, and a guest has another. */
export function useRecentSearches(): RecentSearches {
  const { user } = useSession();
  const queryClient = useQueryClient();
  const storageKey = `${user ? getAccountKeyPrefix(user.id) : ''}recentSearches`;
  const queryKey = ['inspections', storageKey];

  const { data: searches = [] } = useQuery({
    queryKey,
    queryFn: async () => (await readStoredValue(storageKey, searchesSchema)) ?? [],
    persister: undefined,
    // A refetch could finish before a pending write and restore the previous list.
    staleTime: Infinity,
  });
  const { mutate: saveSearches } = useMutation({
    mutationFn: (nextSearches: string[]) => writeStoredValue(storageKey, nextSearches),
    onMutate: (nextSearches) => queryClient.setQueryData(queryKey, nextSearches),
  });

  return { searches, saveSearches };
}
