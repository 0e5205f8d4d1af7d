import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { TEST_PUSH_MESSAGE } from '@/dev/testPushMessage';
import { createProblem, installFakeApi, renderWithProviders, TEST_USER } from '@/testing';
import { createNotificationHandlers, createTestNotification } from '@/testing/testNotifications';

import { LiveUpdates } from './LiveUpdates';
import { NotificationBell } from './NotificationBell';

/** Leaves the server with a second notification that the app has not fetched. */
async function renderOutdatedBell() {
  const notifications = [createTestNotification()];
  const { handlers } = installFakeApi(createNotificationHandlers(notifications));
  const context = await renderWithProviders(
    <>
      <NotificationBell />
      <LiveUpdates />
    </>,
    { user: TEST_USER },
  );
  await screen.findByLabelText('Notifications, 1 new');
  notifications.push(createTestNotification());
  return { handlers, ...context };
}

function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener(appState)));
}

beforeEach(async () => {
  await setAppState('active');
  jest.mocked(AppState.addEventListener).mockClear();
});

test('a stream event refetches', async () => {
  const { services } = await renderOutdatedBell();

  services.eventStream.emitEvent({ name: 'invalidate', data: '{}' });

  expect(await screen.findByLabelText('Notifications, 2 new')).toBeOnTheScreen();
});

test('a push message refetches', async () => {
  const { services } = await renderOutdatedBell();

  services.push.emitMessage(TEST_PUSH_MESSAGE);

  expect(await screen.findByLabelText('Notifications, 2 new')).toBeOnTheScreen();
});

test('the stream is open in the foreground only', async () => {
  const { eventStream } = (await renderOutdatedBell()).services;

  await setAppState('background');
  expect(eventStream.listOpenRequests()).toHaveLength(0);

  await setAppState('active');
  await waitFor(() => expect(eventStream.listOpenRequests()).toHaveLength(1));
});

test('the stream reopens as soon as the network returns', async () => {
  const { device, eventStream } = (await renderOutdatedBell()).services;
  act(() => device.updateSettings({ isOnline: false }));

  act(() => device.updateSettings({ isOnline: true }));

  expect(eventStream.listOpenRequests()).toHaveLength(1);
});

test('a 401 from the stream ends the session', async () => {
  const { handlers, services, sessionStore } = await renderOutdatedBell();
  handlers['GET /me/notifications'] = () => createProblem(401, 'unauthorized');

  services.eventStream.closeConnections({ reason: 'httpStatus', httpStatus: 401 });

  await waitFor(() => expect(sessionStore.getState().endedSession?.reason).toBe('expired'));
});

test('sign-out closes the stream', async () => {
  const { services, sessionStore } = await renderOutdatedBell();

  await act(() => sessionStore.actions.endSession('signedOut'));

  expect(services.eventStream.listOpenRequests()).toEqual([]);
});
