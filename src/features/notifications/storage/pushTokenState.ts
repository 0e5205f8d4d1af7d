import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAccountKeyPrefix } from '@/src/api';

function getStorageKey(accountId: string): string {
  return `${getAccountKeyPrefix(accountId)}hasSentPushToken`;
}

/** Resolves to whether the server may still hold a token that this phone sent. */
export async function hasSentPushToken(accountId: string): Promise<boolean> {
  return (await AsyncStorage.getItem(getStorageKey(accountId))) !== null;
}

export function recordPushTokenSent(accountId: string): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(accountId), 'true');
}

export function recordPushTokenDeleted(accountId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(accountId));
}
