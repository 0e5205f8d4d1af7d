import { type ApiClient, resolveUrl } from '@/src/api';
import {
  type ContentItem,
  getCachePath,
  getSavedPath,
  listOfflineFiles,
  SAVED_FILES_DIRECTORY,
} from '@/src/features/content';
import type { FilePath, FileStorage } from '@/src/services';
import { createTaskQueue } from '@/src/utils/taskQueue';

import { type FavoriteRecord, hasRecord, listRecords, updateRecord } from './favoriteRecords';

export interface FavoriteDependencies {
  apiClient: ApiClient;
  fileStorage: FileStorage;
}

export interface Favorite extends FavoriteRecord {
  /** Whether every file is on the disk. It is derived, so no failure can leave it wrong. */
  isSaved: boolean;
}

// One queue, so that the cleanup cannot delete a file whose record is about to be updated.
const enqueueFileTask = createTaskQueue();

async function listStoredPaths(fileStorage: FileStorage): Promise<FilePath[]> {
  return (await fileStorage.listFiles(SAVED_FILES_DIRECTORY)).map(({ path }) => path);
}

function listRequiredPaths({ item }: FavoriteRecord): FilePath[] {
  return listOfflineFiles(item).map(getSavedPath);
}

export async function listFavorites(fileStorage: FileStorage): Promise<Favorite[]> {
  const records = await listRecords(fileStorage);
  const storedPaths = new Set(await listStoredPaths(fileStorage));
  return records.map((record) => ({
    ...record,
    isSaved: listRequiredPaths(record).every((path) => storedPaths.has(path)),
  }));
}

/** Stops once the favorite is removed, so that it wastes no traffic and delays no other. */
async function storeMissingFiles(
  { apiClient, fileStorage }: FavoriteDependencies,
  item: ContentItem,
): Promise<void> {
  for (const file of listOfflineFiles(item)) {
    if (!(await hasRecord(fileStorage, item.id))) {
      return;
    }
    const path = getSavedPath(file);
    if (await fileStorage.getFileInfo(path)) {
      continue;
    }
    const cachedFile = await fileStorage.getFileInfo(getCachePath(file));
    if (cachedFile) {
      await fileStorage.copyFile(cachedFile.path, path);
    } else {
      await fileStorage.downloadFile({ url: resolveUrl(apiClient, file.url), path });
    }
  }
}

export function saveFavoriteFiles(
  dependencies: FavoriteDependencies,
  item: ContentItem,
): Promise<void> {
  return enqueueFileTask(() => storeMissingFiles(dependencies, item));
}

/**
 * If `item` is a favorite, replaces the saved version and resolves to true. The record changes
 * last, so the previous version still opens after a failed download.
 */
export async function updateFavorite(
  dependencies: FavoriteDependencies,
  item: ContentItem,
): Promise<boolean> {
  const isFavorite = await hasRecord(dependencies.fileStorage, item.id);
  if (isFavorite) {
    await enqueueFileTask(async () => {
      await storeMissingFiles(dependencies, item);
      await updateRecord(dependencies.fileStorage, item);
    });
  }
  return isFavorite;
}

/** Deletes the files of removed favorites and of replaced versions. */
export function deleteUnusedFiles(fileStorage: FileStorage): Promise<void> {
  return enqueueFileTask(async () => {
    const requiredPaths = new Set((await listRecords(fileStorage)).flatMap(listRequiredPaths));
    for (const path of await listStoredPaths(fileStorage)) {
      if (!requiredPaths.has(path)) {
        await fileStorage.deletePath(path);
      }
    }
  });
}
