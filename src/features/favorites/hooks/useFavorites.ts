import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/src/hooks/useServices';

import { type Favorite, listFavorites } from '../storage/favoriteFiles';

const FAVORITES_KEY = ['favorites', 'list'];

export function useFavorites(): UseQueryResult<Favorite[]> {
  const { fileStorage } = useServices();
  return useQuery({
    queryKey: FAVORITES_KEY,
    queryFn: () => listFavorites(fileStorage),
    staleTime: Infinity,
    persister: undefined,
  });
}

export function useFavorite(itemId: string): Favorite | undefined {
  return useFavorites().data?.find(({ item }) => item.id === itemId);
}

/** Returns the function to call after a change to the stored favorites. */
export function useReloadFavorites(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: FAVORITES_KEY });
}
