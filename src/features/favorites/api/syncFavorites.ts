import { type Document, getNewsItem, listDocuments } from '@/src/api/generated/sdk';
import { isDocument } from '@/src/features/content';

import {
  type Favorite,
  type FavoriteDependencies,
  listFavorites,
  updateFavorite,
} from '../storage/favoriteFiles';

async function syncFavorite(
  dependencies: FavoriteDependencies,
  { item, isSaved }: Favorite,
  documents: readonly Document[],
): Promise<void> {
  if (isDocument(item)) {
    const latestVersion = documents.find(({ id }) => id === item.id);
    if (latestVersion && (!isSaved || latestVersion.updatedAt !== item.updatedAt)) {
      await updateFavorite(dependencies, latestVersion);
    }
  } else if (!isSaved) {
    const { data } = await getNewsItem({ client: dependencies.apiClient, path: { id: item.id } });
    await updateFavorite(dependencies, data);
  }
}

/**
 * Completes unsaved favorites and fetches updated documents. An unpublished item keeps its copy.
 * One failure stops no other favorite; the first is thrown at the end.
 */
export async function syncFavorites(dependencies: FavoriteDependencies): Promise<void> {
  const favorites = await listFavorites(dependencies.fileStorage);
  const documents = favorites.some(({ item }) => isDocument(item))
    ? (await listDocuments({ client: dependencies.apiClient })).data.items
    : [];
  const results = await Promise.allSettled(
    favorites.map((favorite) => syncFavorite(dependencies, favorite, documents)),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}
