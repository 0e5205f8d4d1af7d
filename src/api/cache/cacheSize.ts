import type { QueryClient } from '@tanstack/react-query';

import type { FilePath, FileStorage } from '@/src/services';

import { QUERY_CACHE_DIRECTORY } from './queryFileStorage';

const MAX_QUERY_CACHE_BYTES = 20 * 1024 * 1024;
const MAX_DOWNLOAD_CACHE_BYTES = 250 * 1024 * 1024;
const CACHE_DIRECTORIES: FilePath[] = [QUERY_CACHE_DIRECTORY, 'cache/'];

async function pruneDirectory(
  fileStorage: FileStorage,
  directoryPath: FilePath,
  maxBytes: number,
): Promise<void> {
  const files = await fileStorage.listFiles(directoryPath);
  files.sort((left, right) => right.modifiedAtMs - left.modifiedAtMs);
  let totalBytes = 0;
  for (const file of files) {
    totalBytes += file.sizeBytes;
    if (totalBytes > maxBytes) {
      await fileStorage.deletePath(file.path);
    }
  }
}

/** Deletes the least recently updated queries until the rest fit in `maxBytes`. */
export function pruneQueryCache(
  fileStorage: FileStorage,
  maxBytes = MAX_QUERY_CACHE_BYTES,
): Promise<void> {
  return pruneDirectory(fileStorage, QUERY_CACHE_DIRECTORY, maxBytes);
}

/** Deletes the oldest downloads until the rest fit in `maxBytes`. Favorites are not in `cache/`. */
export function pruneDownloadCache(
  fileStorage: FileStorage,
  maxBytes = MAX_DOWNLOAD_CACHE_BYTES,
): Promise<void> {
  return pruneDirectory(fileStorage, 'cache/', maxBytes);
}

/** Returns the size of the files that `clearCache` deletes. */
export async function getCacheSizeBytes(fileStorage: FileStorage): Promise<number> {
  const fileLists = await Promise.all(CACHE_DIRECTORIES.map((path) => fileStorage.listFiles(path)));
  return fileLists.flat().reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}

/** Deletes what can be fetched again. Drafts, the outbox, favorites and pinned queries stay. */
export async function clearCache(
  fileStorage: FileStorage,
  queryClient: QueryClient,
): Promise<void> {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  await Promise.all(CACHE_DIRECTORIES.map((path) => fileStorage.deletePath(path)));
}
