import type { SecureStorage } from '@/src/services';
import { parseJson } from '@/src/storage/parseJson';
import { SESSION_KEY } from '@/src/storage/storageKeys';

import { zSession } from '../generated/schemas/zod.gen';
import type { Session } from '../generated/sdk';

export async function readStoredSession(secureStorage: SecureStorage): Promise<Session | null> {
  return parseJson(await secureStorage.getItem(SESSION_KEY), zSession);
}

export function writeStoredSession(
  secureStorage: SecureStorage,
  { token, user }: Session,
): Promise<void> {
  // A push token can exceed the size that the Keychain accepts for one value.
  const session: Session = { token, user: { ...user, pushToken: undefined } };
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteStoredSession(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.deleteItem(SESSION_KEY);
}
