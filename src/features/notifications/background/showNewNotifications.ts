import type { ApiClient } from '@/src/api';
import { listNotifications } from '@/src/api/generated/sdk';
import type { Language } from '@/src/i18n';
import type { PushService } from '@/src/services';

import { createPushMessage } from '../rules/pushMessage';
import { addDeliveredIds, readDeliveredIds } from '../storage/deliveredIds';

interface ShowOptions {
  apiClient: ApiClient;
  push: PushService;
  accountId: string;
  language: Language;
}

/** Shows each unread notification that this phone has not delivered yet, oldest first. */
export async function showNewNotifications({
  apiClient,
  push,
  accountId,
  language,
}: ShowOptions): Promise<void> {
  const { items } = (await listNotifications({ client: apiClient })).data;
  const deliveredIds = await readDeliveredIds(accountId);
  const newNotifications = items.filter(({ id, isRead }) => !isRead && !deliveredIds.includes(id));

  for (const notification of newNotifications.reverse()) {
    // If the OS ends the task between these calls, the repeat replaces the first by its id.
    await push.showNotification(createPushMessage(notification, language));
    await addDeliveredIds(accountId, [notification.id]);
  }
}
