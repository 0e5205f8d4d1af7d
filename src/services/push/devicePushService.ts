import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/src/i18n';

import { resolveWithTimeout } from '../resolveWithTimeout';
import type { PushMessage, PushService } from './PushService';

const CHANNEL_ID = 'updates';
/** iOS answers a token request only once it reaches Apple's servers. */
const TOKEN_TIMEOUT_MS = 10_000;

/** Creates Android's channel, or renames it to the current language. */
async function updateChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('device:notificationChannel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** The request rejects in an Android build with no Firebase configuration. */
async function requestToken(): Promise<string | null> {
  const request = Notifications.getDevicePushTokenAsync().catch(() => null);
  const token = await resolveWithTimeout(request, TOKEN_TIMEOUT_MS);
  return token ? String(token.data) : null;
}

function toPushMessage({ request }: Notifications.Notification): PushMessage {
  const { title, body, data } = request.content;
  return { id: request.identifier, title: title ?? '', body: body ?? '', data: data ?? {} };
}

export const devicePushService: PushService = {
  async getPermissionStatus() {
    // Android 13 reports `denied` before its first prompt, so `status` is of no use.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) {
      return 'granted';
    }
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async register() {
    // Android shows its prompt only once a channel exists.
    await updateChannel();
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? { status: 'granted', token: await requestToken() } : { status: 'denied' };
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    // This rejects where no token was issued, and offline; neither may stop a sign-out.
    const request = Notifications.unregisterForNotificationsAsync().catch(() => null);
    await resolveWithTimeout(request, TOKEN_TIMEOUT_MS);
  },

  onMessage(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const { trigger } = notification.request;
      if (trigger && 'type' in trigger && trigger.type === 'push') {
        listener(toPushMessage(notification));
      }
    });
    return () => subscription.remove();
  },

  async showNotification({ id, ...content }) {
    if (!(await Notifications.getPermissionsAsync()).granted) {
      return;
    }
    await updateChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...content, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },

  onNotificationPress(listener) {
    let lastPressKey: string | undefined;

    // The press that launches the app can arrive both as the stored response and as an event.
    function reportPress({ notification }: Notifications.NotificationResponse): void {
      const pressKey = `${notification.request.identifier}:${notification.date}`;
      Notifications.clearLastNotificationResponse();
      if (pressKey !== lastPressKey) {
        lastPressKey = pressKey;
        listener(toPushMessage(notification));
      }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportPress);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      reportPress(launchResponse);
    }
    return () => subscription.remove();
  },
};

// With no handler, the library discards a notification that arrives while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});
