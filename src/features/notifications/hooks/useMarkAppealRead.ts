import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsForeground } from '@/src/hooks/useIsForeground';

import { useMarkRead } from './useMarkRead';
import { useNotifications } from './useNotifications';

/** Marks an appeal's notifications as read while the calling screen is on display. */
export function useMarkAppealRead(appealId: string): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { mutate: markRead } = useMarkRead();
  const unreadId = useNotifications().notifications.find(
    (notification) => notification.appealId === appealId && !notification.isRead,
  )?.id;

  useEffect(() => {
    if (unreadId && isFocused && isForeground) {
      markRead({ appealId });
    }
  }, [appealId, isFocused, isForeground, markRead, unreadId]);
}
