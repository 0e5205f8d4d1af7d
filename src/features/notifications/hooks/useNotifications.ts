import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { joinPages } from '@/src/api';
import type { Notification } from '@/src/api/generated/sdk';
import { useApiClient } from '@/src/hooks/useApiClient';
import { useSession } from '@/src/hooks/useSession';

import { getNotificationsQueryOptions, type NotificationPages } from '../api/notificationQueries';

interface NotificationList {
  notifications: Notification[];
  unreadCount: number;
  query: UseInfiniteQueryResult<NotificationPages>;
}

/** Returns the loaded notifications, newest first. A guest has none. */
export function useNotifications(): NotificationList {
  const query = useInfiniteQuery(
    getNotificationsQueryOptions(useApiClient(), useSession().user?.id),
  );

  return {
    notifications: joinPages(query.data?.pages),
    unreadCount: query.data?.pages[0]?.unreadCount ?? 0,
    query,
  };
}
