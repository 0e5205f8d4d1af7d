import type { QueryKey } from '@tanstack/react-query';

/** Returns the key of one news item or document. */
export function createContentKey(itemId: string): QueryKey {
  return ['content', itemId];
}
