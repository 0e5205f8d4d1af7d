import type { AsyncStorage } from '@tanstack/query-persist-client-core';
import type { QueryKey } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { FilePath, FileStorage } from '@/src/services';

import { PINNED_KEY_PREFIX, PRIVATE_KEY_PREFIX } from './queryKeys';

// Not in the cache area: the OS may empty that while the phone is offline.
export const QUERY_CACHE_DIRECTORY = 'durable/queries';
const PINNED_QUERY_DIRECTORY = 'durable/pinnedQueries';

export function getPrivateQueryDirectory(accountId: string): FilePath {
  return `${QUERY_CACHE_DIRECTORY}/${accountId}`;
}

function getQueryDirectory([prefix, accountId]: QueryKey): FilePath {
  switch (prefix) {
    case PRIVATE_KEY_PREFIX:
      return getPrivateQueryDirectory(String(accountId));
    case PINNED_KEY_PREFIX:
      return PINNED_QUERY_DIRECTORY;
    default:
      return `${QUERY_CACHE_DIRECTORY}/public`;
  }
}

/** `storageKey` is the persister's prefix, followed by the query key as a JSON array. */
function parseQueryKey(storageKey: string): QueryKey {
  return JSON.parse(storageKey.slice(storageKey.indexOf('[')));
}

async function getQueryPath(storageKey: string): Promise<FilePath> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, storageKey);
  return `${getQueryDirectory(parseQueryKey(storageKey))}/${digest}.json`;
}

/** Stores each query in a file of its own, so that cached content cannot fill AsyncStorage. */
export function createQueryFileStorage(
  fileStorage: FileStorage,
  isInMemory: (queryKey: QueryKey) => boolean,
): AsyncStorage {
  async function writeQuery(storageKey: string, text: string): Promise<void> {
    const path = await getQueryPath(storageKey);
    await fileStorage.writeText(path, text);
    // A sign-out may have removed the query while this write was pending.
    if (!isInMemory(parseQueryKey(storageKey))) {
      await fileStorage.deletePath(path);
    }
  }

  return {
    getItem: async (key) => fileStorage.readText(await getQueryPath(key)),
    removeItem: async (key) => fileStorage.deletePath(await getQueryPath(key)),
    // A failed write, such as on a full disk, loses only the offline copy.
    setItem: (key, text) => writeQuery(key, text).catch(() => undefined),
  };
}
