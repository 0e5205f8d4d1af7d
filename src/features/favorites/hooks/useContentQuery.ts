import { useQuery } from '@tanstack/react-query';

import { hasProblemCode } from '@/src/api';
import { type ContentItem, createContentKey } from '@/src/features/content';
import { useApiClient } from '@/src/hooks/useApiClient';
import { useServices } from '@/src/hooks/useServices';

import { updateFavorite } from '../storage/favoriteFiles';
import { useFavorite, useFavorites, useReloadFavorites } from './useFavorites';

export interface ContentQuery<Item> {
  data: Item | undefined;
  dataUpdatedAt: number;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/**
 * Loads one news item or document. A favorite is always shown from its saved copy, which each
 * fetch updates, so that the text on the screen and the files on the disk are of one version.
 */
export function useContentQuery<Item extends ContentItem>(
  itemId: string,
  isExpectedType: (item: ContentItem) => item is Item,
  fetchItem: (signal: AbortSignal) => Promise<{ data: Item }>,
): ContentQuery<Item> {
  const apiClient = useApiClient();
  const { fileStorage } = useServices();
  const reloadFavorites = useReloadFavorites();
  const isReadingFavorites = useFavorites().isPending;
  const favorite = useFavorite(itemId);

  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: createContentKey(itemId),
    queryFn: async ({ signal }): Promise<ContentItem> => {
      const item = (await fetchItem(signal)).data;
      if (await updateFavorite({ apiClient, fileStorage }, item)) {
        await reloadFavorites();
      }
      return item;
    },
  });

  if (favorite && isExpectedType(favorite.item)) {
    return { data: favorite.item, dataUpdatedAt: favorite.fetchedAtMs, error, refetch };
  }
  if (isReadingFavorites) {
    return { data: undefined, dataUpdatedAt, error: null, refetch };
  }
  const isAvailable = data && isExpectedType(data) && !hasProblemCode(error, 'not_found');
  return { data: isAvailable ? data : undefined, dataUpdatedAt, error, refetch };
}
