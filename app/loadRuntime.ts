import type { QueryClient } from '@tanstack/react-query';

import { createSessionStore, readStoredSession, type SessionStore } from '@/src/api';
import { i18n, resolveLanguage } from '@/src/i18n';
import type { Services } from '@/src/services';
import { deletePreviousInstallation } from '@/src/storage/firstLaunch';
import { readSettings, type Settings } from '@/src/storage/settings';

import { getQueryClient } from './getQueryClient';

/** The objects that live as long as the app runs. */
export interface AppRuntime {
  services: Services;
  initialSettings: Settings;
  queryClient: QueryClient;
  sessionStore: SessionStore;
}

/** Reads everything that the first frame depends on. It makes no request. */
export async function loadRuntime(services: Services, apiUrl: string): Promise<AppRuntime> {
  const initialSettings = await readSettings();
  await i18n.changeLanguage(resolveLanguage(initialSettings.language));
  await deletePreviousInstallation(services);
  const initialSession = await readStoredSession(services.secureStorage);

  const queryClient = getQueryClient(services.fileStorage);
  const sessionStore = createSessionStore({ apiUrl, services, queryClient, initialSession });
  return { services, initialSettings, queryClient, sessionStore };
}
