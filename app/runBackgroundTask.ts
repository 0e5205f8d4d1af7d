import { createApiClient, readStoredSession } from '@/src/api';
import { processOutbox } from '@/src/features/appeals';
import type { Services } from '@/src/services';

/** The periodic task. The OS may run it with no component mounted. */
export async function runBackgroundTask(services: Services, apiUrl: string): Promise<void> {
  const session = await readStoredSession(services.secureStorage);
  if (!session) {
    return;
  }
  await processOutbox({
    apiClient: createApiClient({ apiUrl, token: session.token }),
    fileStorage: services.fileStorage,
    accountId: session.user.id,
    // The next run may be hours away, so no entry waits for its deadline.
    ignoreDeadlines: true,
  });
}
