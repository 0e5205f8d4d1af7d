import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RootSiblingParent } from 'react-native-root-siblings';

import { PaletteProvider } from '@/src/context/PaletteProvider';
import { QueryProvider } from '@/src/context/QueryProvider';
import { ServicesContext } from '@/src/context/ServicesContext';
import { SessionContext } from '@/src/context/SessionContext';
import { SettingsProvider } from '@/src/context/SettingsProvider';

import type { AppRuntime } from './loadRuntime';

interface AppProvidersProps {
  runtime: AppRuntime;
  children: ReactNode;
}

/** Needs a `SafeAreaProvider` above it, or a toast crashes. */
export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={runtime.services}>
          <SettingsProvider initialSettings={runtime.initialSettings}>
            <PaletteProvider>
              <QueryProvider queryClient={runtime.queryClient}>
                <SessionContext value={runtime.sessionStore}>
                  <RootSiblingParent>{children}</RootSiblingParent>
                </SessionContext>
              </QueryProvider>
            </PaletteProvider>
          </SettingsProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
