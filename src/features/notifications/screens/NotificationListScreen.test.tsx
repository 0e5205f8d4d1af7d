import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Notification } from '@/src/api/generated/sdk';
import { installFakeApi, pressButton, renderScreens, TEST_USER } from '@/testing';
import { createFakeServices } from '@/testing/fakes';
import { createNotificationHandlers, createTestNotification } from '@/testing/testNotifications';

import { notificationsScreens } from './notificationsScreens';

const TargetScreen = () => null;
const TARGET_NAMES = ['AppealDetail', 'AppointmentDetail', 'InspectionResults'] as const;
const SCREENS = notificationsScreens.concat(
  TARGET_NAMES.map((name) => ({ name, component: TargetScreen, titleKey: 'common:appName' })),
);

async function renderList(notifications: Notification[], services = createFakeServices()) {
  const { requests } = installFakeApi(createNotificationHandlers(notifications));
  const context = await renderScreens(
    SCREENS,
    { name: 'Notifications' },
    { user: TEST_USER, services },
  );
  await screen.findByText(/^(No notifications yet|Mark all as read)$/);
  return { requests, ...context };
}

function waitUntilAllRead() {
  return waitFor(() => expect(screen.queryByText('1 new', { hidden: true })).toBeNull());
}

test.each([
  ['appealExtended', 'AppealDetail', { appealId: 'appeal' }],
  ['appointmentReminder', 'AppointmentDetail', { appointmentId: 'appointment' }],
  ['inspectionsChanged', 'InspectionResults', { taxId: '0077001007' }],
] as const)('a notification of the kind %s opens %s', async (kind, name, params) => {
  const { navigation } = await renderList([createTestNotification({ kind, ...params })]);

  await pressButton(/^New,/);

  await waitUntilAllRead();
  expect(navigation.getCurrentRoute()).toMatchObject({ name, params });
});

test('opening a notification marks it as read', async () => {
  const notification = createTestNotification({ appealId: 'appeal' });
  const { requests } = await renderList([notification]);

  fireEvent.press(await screen.findByText('Appeal answered'));

  await waitUntilAllRead();
  expect(requests.map(({ body }) => body)).toContainEqual({ ids: [notification.id] });
});

test('Mark all as read leaves no new notification', async () => {
  await renderList([createTestNotification(), createTestNotification()]);

  fireEvent.press(await screen.findByText('Mark all as read'));

  expect(await screen.findAllByLabelText(/^Appeal answered,/)).toHaveLength(2);
});

test('a denied permission offers the system settings', async () => {
  const { services } = await renderList(
    [],
    createFakeServices({ notificationPermission: 'denied' }),
  );

  fireEvent.press(await screen.findByText('Open settings'));

  expect(services.device.activity.openedUrls).toEqual(['app-settings:']);
});
