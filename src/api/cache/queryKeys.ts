import type { QueryKey } from '@tanstack/react-query';

export const PRIVATE_KEY_PREFIX = 'private';
export const PINNED_KEY_PREFIX = 'pinned';

/**
 * Returns the key of an account's query, or of a guest's if `accountId` is undefined. With no
 * `parts`, it matches all of that account's.
 */
export function createPrivateKey(accountId: string | undefined, ...parts: unknown[]): QueryKey {
  return [PRIVATE_KEY_PREFIX, accountId ?? 'guest', ...parts];
}

/** Returns the key of a public query that is never evicted, because a form needs it offline. */
export function createPinnedKey(...parts: unknown[]): QueryKey {
  return [PINNED_KEY_PREFIX, ...parts];
}
