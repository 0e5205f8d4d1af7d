import { zNotificationKind } from '@/src/api/generated/schemas/zod.gen';
import type { NotificationKind } from '@/src/api/generated/sdk';
import { createTestNotification } from '@/testing/testNotifications';

import { createPushMessage, parsePushData } from './pushMessage';

test('a message about an appeal holds its number and status', () => {
  expect(createPushMessage(createTestNotification(), 'ru')).toMatchObject({
    title: 'На обращение дан ответ',
    body: '№ 2027-0000001',
  });
});

test("a message about an appointment gives the office's time", () => {
  const slotStart = '2027-03-12T09:30:00+12:00';
  const notification = createTestNotification({ kind: 'appointmentReminder', slotStart });

  expect(createPushMessage(notification, 'en').body).toBe('12 March 2027, 09:30, office time');
});

test.each(zNotificationKind.options)('the kind %s has its own text', (kind) => {
  expect(createPushMessage(createTestNotification({ kind }), 'en').title).not.toMatch(
    /New notification|kinds\./,
  );
});

test('a kind from a newer server gets a general text', () => {
  const notification = createTestNotification({ kind: 'newKind' as NotificationKind });

  expect(createPushMessage(notification, 'en').title).toBe('New notification');
});

test('parsePushData drops malformed data', () => {
  expect(parsePushData({ appealId: 42 })).toEqual({});
});
