import { zNotification } from '@/src/api/generated/schemas/zod.gen';
import type { Notification } from '@/src/api/generated/sdk';
import type { Language } from '@/src/i18n';
import type { PushMessage } from '@/src/services';

import { describeNotification } from './describeNotification';

const pushDataSchema = zNotification
  .pick({ id: true, appealId: true, appointmentId: true, taxId: true })
  .partial()
  .catch({});

/** Returns the ids that a tap needs, and none if `data` is malformed. */
export function parsePushData(data: unknown): Partial<Notification> {
  return pushDataSchema.parse(data);
}

export function createPushMessage(notification: Notification, language: Language): PushMessage {
  const { title, body } = describeNotification(notification, language);
  return { id: notification.id, title, body, data: parsePushData(notification) };
}
