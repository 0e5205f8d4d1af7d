import type { PushMessage, PushService } from '@/src/services';
import { createEmitter } from '@/src/utils/emitter';

import type { DeviceState } from './DeviceState';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export interface FakePushService extends PushService {
  isRegistered(): boolean;
  /** Delivers a remote message to the open app, and shows it as the OS would. */
  emitMessage(message: PushMessage): void;
  pressNotification(message: PushMessage): void;
}

export function createFakePushService(device: DeviceState): FakePushService {
  const messages = createEmitter<PushMessage>();
  const presses = createEmitter<PushMessage>();
  let isRegistered = false;

  return {
    isRegistered: () => isRegistered,
    emitMessage(message) {
      device.recordActivity('shownNotifications', message);
      messages.emit(message);
    },
    pressNotification: presses.emit,
    onMessage: messages.subscribe,
    onNotificationPress: presses.subscribe,
    getPermissionStatus: async () => device.settings.notificationPermission,
    async register() {
      isRegistered = device.requestPermission('notificationPermission');
      return isRegistered ? { status: 'granted', token: FAKE_PUSH_TOKEN } : { status: 'denied' };
    },
    async unregister() {
      isRegistered = false;
    },
    async showNotification(message) {
      if (device.settings.notificationPermission === 'granted') {
        device.recordActivity('shownNotifications', message);
      }
    },
  };
}
