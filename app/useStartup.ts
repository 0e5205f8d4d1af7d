import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { fontSources } from '@/src/constants/fontSources';
import { i18n, resolveLanguage } from '@/src/i18n';
import type { Services } from '@/src/services';

import { type AppRuntime, loadRuntime } from './loadRuntime';

interface Startup {
  /** Null until the settings, the session and the fonts have loaded. */
  runtime: AppRuntime | null;
  hasFailed: boolean;
  retryStartup: () => void;
}

export function useStartup(services: Services, apiUrl: string): Startup {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) {
      return;
    }
    // The failure notice needs a language even if the settings cannot be read.
    void i18n.changeLanguage(resolveLanguage('system'));
    Promise.all([loadRuntime(services, apiUrl), loadAsync(fontSources)]).then(
      ([loadedRuntime]) => setRuntime(loadedRuntime),
      (error: unknown) => {
        console.error('startup failed', error);
        setHasFailed(true);
        hideSplashScreen();
      },
    );
  }, [services, apiUrl, hasFailed]);

  return { runtime, hasFailed, retryStartup: () => setHasFailed(false) };
}
