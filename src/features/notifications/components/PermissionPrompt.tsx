import { useEffect, useRef } from 'react';

import { useSubscriptions } from '@/src/features/inspections';
import { useIsForeground } from '@/src/hooks/useIsForeground';

import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useNotifications } from '../hooks/useNotifications';

/** Shows the OS prompt once the person has an appeal, an appointment or a subscription. */
export function PermissionPrompt(): null {
  const { requestPermission } = useNotificationPermission();
  // Filing and booking each create a notification.
  const hasNotifications = useNotifications().notifications.length > 0;
  const hasSubscriptions = Boolean(useSubscriptions().data?.length);
  const isDue = useIsForeground() && (hasNotifications || hasSubscriptions);
  // Android's prompt sends the app to the background, and a first refusal allows another prompt.
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    if (isDue && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      requestPermission();
    }
  }, [isDue, requestPermission]);

  return null;
}
