import { createApiClient, readStoredSession } from '@/src/api';
import type { Appeal } from '@/src/api/generated/sdk';
import { cacheFiledAppeal, processOutbox, restoreAppealList } from '@/src/features/appeals';
import { showNewNotifications } from '@/src/features/notifications';
import { i18n, resolveLanguage } from '@/src/i18n';
import type { Services } from '@/src/services';
import { readSettings } from '@/src/storage/settings';

import { getQueryClient } from './getQueryClient';

/** The periodic task. The OS may run it with no component mounted. */
export async function runBackgroundTask(
  { secureStorage, fileStorage, push }: Services,
  apiUrl: string,
): Promise<void> {
  const session = await readStoredSession(secureStorage);
  if (!session) {
    return;
  }
  const accountId = session.user.id;
  const apiClient = createApiClient({ apiUrl, token: session.token });
  const settings = await readSettings();
  const language = resolveLanguage(settings.language);
  // Android's notification channel is named in the current language.
  await i18n.changeLanguage(language);

  // Without this, an app opened offline would not list the appeal, and it might be filed twice.
  async function onAppealFiled(appeal: Appeal): Promise<void> {
    const isStillSignedIn = (await readStoredSession(secureStorage))?.user.id === accountId;
    if (isStillSignedIn) {
      const queryClient = getQueryClient(fileStorage);
      await restoreAppealList(queryClient, apiClient, accountId);
      await cacheFiledAppeal(queryClient, appeal);
    }
  }

  // A long upload must not delay the notifications, nor their failure end the task before it.
  await Promise.allSettled([
    // The next run may be hours away, so no entry waits for its deadline.
    processOutbox({ apiClient, fileStorage, accountId, ignoreDeadlines: true, onAppealFiled }),
    settings.notifications && showNewNotifications({ apiClient, push, accountId, language }),
  ]);
}
