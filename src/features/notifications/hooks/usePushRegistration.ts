import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { deletePushToken, setPushToken } from '@/src/api/generated/sdk';
import { useIsForeground } from '@/src/hooks/useIsForeground';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useServices } from '@/src/hooks/useServices';
import { useSession } from '@/src/hooks/useSession';
import { useSettings } from '@/src/hooks/useSettings';

import {
  hasSentPushToken,
  recordPushTokenDeleted,
  recordPushTokenSent,
} from '../storage/pushTokenState';
import { useNotificationPermission } from './useNotificationPermission';

/** Mutations of one scope run in order, so the last change of the setting wins. */
const MUTATION_SCOPE = { id: 'pushRegistration' };

/** Keeps the device registered while someone is signed in with notifications on. Never prompts. */
export function usePushRegistration(): void {
  const { push } = useServices();
  const { user, apiClient } = useSession();
  const accountId = user?.id;
  const isEnabled = useSettings().settings.notifications && user !== null;
  const isGranted = useNotificationPermission().status === 'granted';
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const wasEnabledRef = useRef(isEnabled);

  const { mutate: registerDevice } = useMutation({
    scope: MUTATION_SCOPE,
    mutationFn: async () => {
      const registration = await push.register();
      if (accountId && registration.status === 'granted' && registration.token) {
        // Recorded first, because the request can take effect and still lose its response.
        await recordPushTokenSent(accountId);
        await setPushToken({ client: apiClient, body: { pushToken: registration.token } });
      }
    },
  });
  const { mutate: unregisterDevice } = useMutation({
    scope: MUTATION_SCOPE,
    mutationFn: () => push.unregister(),
  });
  // Sign-out removes the token itself, while it still has the session's credentials.
  const { mutate: deleteSentToken } = useMutation({
    scope: MUTATION_SCOPE,
    mutationFn: async () => {
      // An account has one token, and it may be another phone's.
      if (accountId && (await hasSentPushToken(accountId))) {
        await deletePushToken({ client: apiClient });
        await recordPushTokenDeleted(accountId);
      }
    },
  });

  // `isOnline` repeats a registration that was made offline.
  useEffect(() => {
    if (isEnabled && isGranted) {
      registerDevice();
    }
  }, [isEnabled, isGranted, isOnline, registerDevice]);

  useEffect(() => {
    if (wasEnabledRef.current && !isEnabled) {
      unregisterDevice();
    }
    wasEnabledRef.current = isEnabled;
  }, [isEnabled, unregisterDevice]);

  // A deletion that failed is repeated on reconnect, on return to the app and at the next launch.
  useEffect(() => {
    if (accountId && !isEnabled && isForeground) {
      deleteSentToken();
    }
  }, [accountId, isEnabled, isForeground, isOnline, deleteSentToken]);
}
