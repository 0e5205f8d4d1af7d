import { getAuthHeaders, writeStoredSession } from '@/src/api';
import type { Notification } from '@/src/api/generated/sdk';
import { readSettings, type Settings, writeSettings } from '@/src/storage/settings';
import {
  installFakeApi,
  renderWithProviders,
  TEST_API_URL,
  TEST_TOKEN,
  TEST_USER,
} from '@/testing';
import { createFakeServices } from '@/testing/fakes';
import { createNotificationHandlers, createTestNotification } from '@/testing/testNotifications';

import { BackgroundTaskScheduler } from './BackgroundTaskScheduler';
import { runBackgroundTask } from './runBackgroundTask';

jest.mock('@/src/features/appeals/outbox/processOutbox');

const { processOutbox } = jest.requireMock('@/src/features/appeals/outbox/processOutbox');

/** Returns the services of a signed-in phone on which no component is mounted. */
async function createClosedApp(notifications: Notification[], settings: Partial<Settings> = {}) {
  const services = createFakeServices({ notificationPermission: 'granted' });
  installFakeApi(createNotificationHandlers(notifications));
  await writeStoredSession(services.secureStorage, { token: TEST_TOKEN, user: TEST_USER });
  await writeSettings({ ...(await readSettings()), ...settings });
  return services;
}

beforeEach(() => processOutbox.mockClear());

test('the task is scheduled for a signed-in user', async () => {
  const { services } = await renderWithProviders(<BackgroundTaskScheduler />, { user: TEST_USER });

  expect(services.backgroundWork.isScheduled()).toBe(true);
});

test('the task is not scheduled for a guest', async () => {
  const { services } = await renderWithProviders(<BackgroundTaskScheduler />);

  expect(services.backgroundWork.isScheduled()).toBe(false);
});

test("the task sends the outbox of the stored session's account", async () => {
  const { services } = await renderWithProviders(<BackgroundTaskScheduler />, { user: TEST_USER });

  await runBackgroundTask(services, TEST_API_URL);

  const [{ accountId, apiClient }] = processOutbox.mock.lastCall;
  expect(accountId).toBe(TEST_USER.id);
  expect(getAuthHeaders(apiClient)).toEqual({ Authorization: `Bearer ${TEST_TOKEN}` });
});

test('the task sends nothing without a session', async () => {
  const { services } = await renderWithProviders(<BackgroundTaskScheduler />);

  await runBackgroundTask(services, TEST_API_URL);

  expect(processOutbox).not.toHaveBeenCalled();
});

test('two runs show an unread notification once', async () => {
  const notification = createTestNotification();
  const services = await createClosedApp([notification, createTestNotification({ isRead: true })]);

  await runBackgroundTask(services, TEST_API_URL);
  await runBackgroundTask(services, TEST_API_URL);

  expect(services.device.activity.shownNotifications).toMatchObject([{ id: notification.id }]);
});

test("the task shows a notification in the app's language", async () => {
  const services = await createClosedApp([createTestNotification()], { language: 'ru' });

  await runBackgroundTask(services, TEST_API_URL);

  expect(services.device.activity.shownNotifications[0]?.title).toBe('На обращение дан ответ');
});

test('the task shows nothing while notifications are off', async () => {
  const services = await createClosedApp([createTestNotification()], { notifications: false });

  await runBackgroundTask(services, TEST_API_URL);

  expect(services.device.activity.shownNotifications).toEqual([]);
});
