import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { useServices } from '@/src/hooks/useServices';
import { useSession } from '@/src/hooks/useSession';
import { useSettings } from '@/src/hooks/useSettings';
import type { PushMessage } from '@/src/services';

import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { useRecordDelivery } from '../hooks/useRecordDelivery';
import { parsePushData } from '../rules/pushMessage';
import { PermissionPrompt } from './PermissionPrompt';

/** Connects the app to the OS's notifications: the permission, the token, and taps. */
export function PushHandler(): ReactElement | null {
  const { push } = useServices();
  const { user } = useSession();
  const { settings } = useSettings();
  const { status } = useNotificationPermission();
  const openNotification = useOpenNotification();
  usePushRegistration();
  useRecordDelivery();

  const handlePress = useEffectEvent(({ data }: PushMessage) =>
    openNotification(parsePushData(data)),
  );
  useEffect(() => push.onNotificationPress((message) => handlePress(message)), [push]);

  return user && settings.notifications && status === 'undetermined' ? <PermissionPrompt /> : null;
}
