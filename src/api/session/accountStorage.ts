import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import type { FilePath, FileStorage } from '@/src/services';
import { HAS_LAUNCHED_KEY, SETTINGS_KEY } from '@/src/storage/storageKeys';

import { getPrivateQueryDirectory } from '../cache/queryFileStorage';
import { createPrivateKey } from '../cache/queryKeys';

const DEVICE_KEYS = [HAS_LAUNCHED_KEY, SETTINGS_KEY];
const ACCOUNT_ID_PATTERN = /^(?:durable\/)?accounts\/([^/]+)\//;

/** Returns the prefix of the AsyncStorage keys that stay until the account is deleted. */
export function getAccountKeyPrefix(accountId: string): string {
  return `accounts/${accountId}/`;
}

/** Returns the directory of the files that stay until the account is deleted. */
export function getAccountDirectory(accountId: string): FilePath {
  return `durable/accounts/${accountId}`;
}

/** Returns the directory of the downloaded files that are deleted when the session ends. */
export function getPrivateCacheDirectory(accountId: string): FilePath {
  return `cache/accounts/${accountId}`;
}

/** Deletes what was fetched for the account. Its drafts and outbox stay. */
export async function deletePrivateCache(
  accountId: string,
  fileStorage: FileStorage,
  queryClient: QueryClient,
): Promise<void> {
  queryClient.removeQueries({ queryKey: createPrivateKey(accountId) });
  await fileStorage.deletePath(getPrivateQueryDirectory(accountId));
  await fileStorage.deletePath(getPrivateCacheDirectory(accountId));
}

/**
 * Deletes the drafts, favorites, searches and cache of a deleted account's phone. The settings
 * stay, and so do the drafts and outbox of other accounts.
 */
export async function deleteLocalData(
  accountId: string,
  fileStorage: FileStorage,
  queryClient: QueryClient,
): Promise<void> {
  const isOfOtherAccount = (keyOrPath: string): boolean =>
    (ACCOUNT_ID_PATTERN.exec(keyOrPath)?.[1] ?? accountId) !== accountId;

  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => !DEVICE_KEYS.includes(key) && !isOfOtherAccount(key)),
  );

  const files = await fileStorage.listFiles('durable/');
  for (const { path } of files.filter((file) => !isOfOtherAccount(file.path))) {
    await fileStorage.deletePath(path);
  }
  await fileStorage.deletePath('cache/');
  void queryClient.resetQueries();
}
