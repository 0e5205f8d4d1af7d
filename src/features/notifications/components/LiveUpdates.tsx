import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createPrivateKey } from '@/src/api';
import { useIsForeground } from '@/src/hooks/useIsForeground';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useServices } from '@/src/hooks/useServices';
import { useSession } from '@/src/hooks/useSession';

import { subscribeToChanges } from '../api/subscribeToChanges';

/** In the foreground, refetches the account's queries on each stream event and push message. */
export function LiveUpdates(): null {
  const { user, apiClient } = useSession();
  const { eventStream, push } = useServices();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const accountId = user?.id;

  // A change of `isOnline` reconnects at once, with no wait for the backoff.
  useEffect(() => {
    if (!accountId || !isForeground) {
      return;
    }

    const queryKey = createPrivateKey(accountId);
    const onChange = (): void => void queryClient.invalidateQueries({ queryKey });
    const closeStream = subscribeToChanges({ apiClient, eventStream, onChange });
    const unsubscribeFromPush = push.onMessage(onChange);
    return () => {
      closeStream();
      unsubscribeFromPush();
    };
  }, [accountId, apiClient, eventStream, isForeground, isOnline, push, queryClient]);

  return null;
}
