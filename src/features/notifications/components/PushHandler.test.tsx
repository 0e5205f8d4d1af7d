import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { runBackgroundTask } from '@/app/runBackgroundTask';
import type { Notification } from '@/src/api/generated/sdk';
import { SettingsScreen } from '@/src/features/settings';
import { trackingScreens } from '@/src/features/tracking';
import type { ScreenDefinition } from '@/src/types/routes';
import { installFakeApi, renderScreens, TEST_API_URL, TEST_USER } from '@/testing';
import { createFakeServices, FAKE_PUSH_TOKEN } from '@/testing/fakes';
import { createNotificationHandlers, createTestNotification } from '@/testing/testNotifications';

import { createPushMessage } from '../rules/pushMessage';
import { notificationsScreens } from '../screens/notificationsScreens';
import { PushHandler } from './PushHandler';

const SCREENS: ScreenDefinition[] = [
  ...notificationsScreens,
  ...trackingScreens,
  { name: 'Settings', component: SettingsScreen, titleKey: 'common:appName' },
];
const APPEAL_ID = '5f0c8a1e-7b3d-4c29-8e61-2a9d4b7c3f10';

async function renderHandler({
  notifications = [] as Notification[],
  subscriptions = [] as object[],
  services = createFakeServices(),
  settings = {},
  pushToken = undefined as unknown,
} = {}) {
  const server = { pushToken };
  const api = installFakeApi({
    ...createNotificationHandlers(notifications),
    'GET /me/subscriptions': () => ({ data: { items: subscriptions } }),
    'PUT /me/push-token': ({ body }) => {
      Object.assign(server, body);
      return {};
    },
    'DELETE /me/push-token': () => {
      server.pushToken = undefined;
      return {};
    },
  });
  const options = { user: TEST_USER, services, settings, workers: <PushHandler /> };
  const context = await renderScreens(SCREENS, { name: 'Notifications' }, options);
  await screen.findByText(/^(No notifications yet|Mark all as read|No connection)$/);
  await waitFor(() => expect(context.queryClient.isFetching()).toBe(0));
  return { ...context, api, server, services };
}

async function renderRegisteredHandler() {
  const context = await renderHandler({ notifications: [createTestNotification()] });
  await waitFor(() => expect(context.server.pushToken).toBeDefined());
  return context;
}

async function turnNotificationsOffOffline() {
  const context = await renderRegisteredHandler();
  const offlineApi = installFakeApi();
  act(() => context.services.device.updateSettings({ isOnline: false }));
  act(() => context.navigation.navigate('Settings'));
  fireEvent(await screen.findByRole('switch'), 'valueChange', false);
  await waitFor(() =>
    expect(offlineApi.requests.map(({ route }) => route)).toContain('DELETE /me/push-token'),
  );
  return context;
}

test('a person with nothing to be notified of gets no prompt', async () => {
  const { services } = await renderHandler();

  expect(services.device.settings.notificationPermission).toBe('undetermined');
});

test('a first notification prompts, and the token is stored on the account', async () => {
  const { server } = await renderRegisteredHandler();

  expect(server.pushToken).toBe(FAKE_PUSH_TOKEN);
});

test('a subscription prompts', async () => {
  const { services } = await renderHandler({ subscriptions: [{ taxId: '0077001007' }] });

  await waitFor(() => expect(services.device.settings.notificationPermission).toBe('granted'));
});

test('turning notifications off unregisters the phone and removes the token', async () => {
  const { navigation, server, services } = await renderRegisteredHandler();
  act(() => navigation.navigate('Settings'));

  fireEvent(await screen.findByRole('switch'), 'valueChange', false);

  await waitFor(() => expect(server.pushToken).toBeUndefined());
  expect(services.push.isRegistered()).toBe(false);
});

test('turning notifications off offline removes the token on reconnect', async () => {
  const { api, server, services } = await turnNotificationsOffOffline();

  installFakeApi(api.handlers);
  act(() => services.device.updateSettings({ isOnline: true }));

  await waitFor(() => expect(server.pushToken).toBeUndefined());
});

test('turning notifications off offline removes the token at the next launch', async () => {
  await turnNotificationsOffOffline();
  screen.unmount();

  const { server } = await renderHandler({ pushToken: FAKE_PUSH_TOKEN });

  await waitFor(() => expect(server.pushToken).toBeUndefined());
});

test("a launch with notifications off keeps another phone's token", async () => {
  const { queryClient, server } = await renderHandler({
    settings: { notifications: false },
    pushToken: 'other-phone-token',
  });

  await waitFor(() => expect(queryClient.isMutating()).toBe(0));

  expect(server.pushToken).toBe('other-phone-token');
});

test('sign-out unregisters the phone', async () => {
  const { services, sessionStore } = await renderRegisteredHandler();

  await act(() => sessionStore.actions.endSession('signedOut'));

  await waitFor(() => expect(services.push.isRegistered()).toBe(false));
});

test('the tap that launched the app opens its appeal', async () => {
  const services = createFakeServices();
  services.push.onNotificationPress = (listener) => {
    listener(createPushMessage(createTestNotification({ appealId: APPEAL_ID }), 'en'));
    return () => undefined;
  };

  const { navigation } = await renderHandler({ services });

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'AppealDetail',
    params: { appealId: APPEAL_ID },
  });
});

test('the background task skips a notification that reached the open app', async () => {
  const { services } = await renderRegisteredHandler();

  await act(() => runBackgroundTask(services, TEST_API_URL));

  expect(services.device.activity.shownNotifications).toEqual([]);
});
