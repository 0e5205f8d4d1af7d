import { Platform } from 'react-native';

import { devicePushService } from './devicePushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const notifications = jest.requireMock('expo-notifications');
const CONTENT = { title: 'Appeal 1', body: 'Answered', data: { appealId: '1' } };
const MESSAGE = { id: 'message-1', ...CONTENT };

function createNotification(trigger: object | null) {
  return { date: 1, request: { identifier: MESSAGE.id, content: CONTENT, trigger } };
}

beforeEach(() => {
  jest.clearAllMocks();
  notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'token' });
});

test.each([
  [{ granted: true }, 'granted'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('getPermissionStatus reads %j as %s', async (response, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await devicePushService.getPermissionStatus()).toBe(expected);
});

test('register returns the device token', async () => {
  expect(await devicePushService.register()).toEqual({ status: 'granted', token: 'token' });
});

test('register has created a channel by the time of the prompt, on Android only', async () => {
  let channelCount;
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await devicePushService.register();

  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('register requests no token when the permission is denied', async () => {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await devicePushService.register()).toEqual({ status: 'denied' });
  expect(notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('register succeeds with no token in a build without Firebase', async () => {
  notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is missing'));

  expect(await devicePushService.register()).toEqual({ status: 'granted', token: null });
});

test('register succeeds with no token when the request gets no answer', async () => {
  notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));

  const registration = devicePushService.register();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await registration).toEqual({ status: 'granted', token: null });
});

test('unregister dismisses the notifications even when there is no token', async () => {
  notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('no token'));

  await devicePushService.unregister();

  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('onMessage reports a remote message and not a local one', () => {
  const listener = jest.fn();
  devicePushService.onMessage(listener);
  const [emitNotification] = notifications.addNotificationReceivedListener.mock.lastCall;

  emitNotification(createNotification(null));
  emitNotification(createNotification({ type: 'push' }));

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

test('showNotification shows the message at once under its id', async () => {
  await devicePushService.showNotification(MESSAGE);

  expect(notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: MESSAGE.id,
    content: CONTENT,
    trigger: Platform.OS === 'android' ? { channelId: 'updates' } : null,
  });
});

test('showNotification does nothing when the permission is denied', async () => {
  notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  await devicePushService.showNotification(MESSAGE);

  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('onNotificationPress reports the launching press once when it also arrives as an event', () => {
  const listener = jest.fn();
  const response = { notification: createNotification(null) };
  notifications.getLastNotificationResponse.mockReturnValue(response);

  devicePushService.onNotificationPress(listener);
  expect(listener).toHaveBeenCalledWith(MESSAGE);
  notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(listener).toHaveBeenCalledTimes(1);
});
