import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import type { FilePath, FileStorage } from '@/src/services';

import { getPrivateQueryDirectory } from '../cache/queryFileStorage';
import { createPrivateKey } from '../cache/queryKeys';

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

/** Deletes what the account created on this device, such as drafts and their attachments. */
export async function deleteAccountStorage(
  accountId: string,
  fileStorage: FileStorage,
): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const keyPrefix = getAccountKeyPrefix(accountId);
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
  await fileStorage.deletePath(getAccountDirectory(accountId));
}
