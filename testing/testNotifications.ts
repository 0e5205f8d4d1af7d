import { randomUUID } from 'node:crypto';

import type { Notification } from '@/src/api/generated/sdk';

export function createTestNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    kind: 'appealStatusChanged',
    status: 'answered',
    registrationNo: '2027-0000001',
    isRead: false,
    createdAt: '2027-03-10T09:00:00Z',
    ...overrides,
  };
}

/** Returns handlers for `installFakeApi`. Any read request marks all of `notifications`. */
export function createNotificationHandlers(notifications: Notification[]) {
  return {
    'GET /me/notifications': () => {
      const items = notifications.map((notification) => ({ ...notification }));
      const unreadCount = items.filter(({ isRead }) => !isRead).length;
      return { data: { items, unreadCount, page: 1, hasMore: false } };
    },
    'POST /me/notifications/read': () => {
      notifications.forEach((notification) => (notification.isRead = true));
      return {};
    },
  };
}
