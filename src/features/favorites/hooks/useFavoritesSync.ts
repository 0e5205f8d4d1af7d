import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/src/hooks/useApiClient';
import { useServices } from '@/src/hooks/useServices';

import { syncFavorites } from '../api/syncFavorites';
import { useReloadFavorites } from './useFavorites';

export const SYNC_KEY = ['favorites', 'sync'];

/** Runs `syncFavorites` on mount, on reconnect and on return to the foreground. */
export function useFavoritesSync(): UseQueryResult<null> {
  const apiClient = useApiClient();
  const { fileStorage } = useServices();
  const reloadFavorites = useReloadFavorites();

  return useQuery({
    queryKey: SYNC_KEY,
    queryFn: async () => {
      await syncFavorites({ apiClient, fileStorage }).finally(reloadFavorites);
      return null;
    },
    persister: undefined,
  });
}
