import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { createPrivateKey, joinPages, PAGE_NUMBER_OPTIONS } from '@/src/api';
import {
  listNotifications,
  type Notification,
  type NotificationPage,
} from '@/src/api/generated/sdk';
import { useSession } from '@/src/hooks/useSession';

interface NotificationList {
  notifications: Notification[];
  unreadCount: number;
  query: UseInfiniteQueryResult<InfiniteData<NotificationPage>>;
}

export function createNotificationsKey(accountId = 'guest'): QueryKey {
  return createPrivateKey(accountId, 'notifications');
}

/** Returns the loaded notifications, newest first. A guest has none. */
export function useNotifications(): NotificationList {
  const { user, apiClient: client } = useSession();
  const query = useInfiniteQuery({
    queryKey: createNotificationsKey(user?.id),
    queryFn: async ({ pageParam: page, signal }) =>
      (await listNotifications({ client, query: { page }, signal })).data,
    ...PAGE_NUMBER_OPTIONS,
    enabled: user !== null,
  });

  return {
    notifications: joinPages(query.data?.pages),
    unreadCount: query.data?.pages[0]?.unreadCount ?? 0,
    query,
  };
}
