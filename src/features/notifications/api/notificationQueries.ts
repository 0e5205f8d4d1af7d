import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';

import { type ApiClient, createPrivateKey, PAGE_NUMBER_OPTIONS } from '@/src/api';
import { listNotifications, type NotificationPage } from '@/src/api/generated/sdk';

export type NotificationPages = InfiniteData<NotificationPage, number>;

export function createNotificationsKey(accountId: string | undefined): QueryKey {
  return createPrivateKey(accountId, 'notifications');
}

/** The query is disabled for a guest. */
export function getNotificationsQueryOptions(
  apiClient: ApiClient,
  accountId: string | undefined,
): UseInfiniteQueryOptions<NotificationPage, Error, NotificationPages, QueryKey, number> {
  return {
    queryKey: createNotificationsKey(accountId),
    queryFn: async ({ pageParam: page, signal }) =>
      (await listNotifications({ client: apiClient, query: { page }, signal })).data,
    ...PAGE_NUMBER_OPTIONS,
    enabled: accountId !== undefined,
  };
}
