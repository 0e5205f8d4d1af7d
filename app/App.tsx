import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { StartupFailureNotice } from '@/src/components/navigation';
import { SectionsContext } from '@/src/context/SectionsContext';
import type { Services } from '@/src/services';

import { AppNavigator } from './AppNavigator';
import { AppProviders } from './AppProviders';
import { SECTIONS } from './sections';
import { useStartup } from './useStartup';

void preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** The server's origin, with no trailing slash. */
  apiUrl: string;
}

export function App({ services, apiUrl }: AppProps): ReactElement {
  const { runtime, hasFailed, retryStartup } = useStartup(services, apiUrl);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {runtime ? (
        <AppProviders runtime={runtime}>
          <SectionsContext value={SECTIONS}>
            <AppNavigator />
          </SectionsContext>
        </AppProviders>
      ) : (
        hasFailed && <StartupFailureNotice onRetry={retryStartup} />
      )}
    </SafeAreaProvider>
  );
}
