import { useEffect } from 'react';

import { useIsForeground } from '@/src/hooks/useIsForeground';
import { useSession } from '@/src/hooks/useSession';

import { addDeliveredIds } from '../storage/deliveredIds';
import { useNotifications } from './useNotifications';

/** Keeps the background task from showing a notification that has reached the open app. */
export function useRecordDelivery(): void {
  const accountId = useSession().user?.id;
  const isForeground = useIsForeground();
  const notifications = useNotifications().query.data?.pages[0]?.items;

  useEffect(() => {
    if (accountId && isForeground && notifications) {
      const ids = notifications.map(({ id }) => id);
      // A failed write causes one redundant notification.
      addDeliveredIds(accountId, ids).catch(() => undefined);
    }
  }, [accountId, isForeground, notifications]);
}
