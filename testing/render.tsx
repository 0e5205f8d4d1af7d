import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '@/app/AppProviders';
import { loadRuntime } from '@/app/loadRuntime';
import type { User } from '@/src/api/generated/sdk';
import { RootStack } from '@/src/components/navigation';
import { fontSources } from '@/src/constants/fontSources';
import { SectionsContext } from '@/src/context/SectionsContext';
import type { Services } from '@/src/services';
import { readSettings, type Settings, writeSettings } from '@/src/storage/settings';
import { HAS_LAUNCHED_KEY } from '@/src/storage/storageKeys';
import type { RootStackParamList, RouteName, ScreenDefinition } from '@/src/types/routes';
import type { SectionDefinition } from '@/src/types/sections';

import { createFakeServices } from './fakes';
import { TEST_API_URL, TEST_TOKEN } from './testSession';

interface RenderOptions {
  /** Signs this user in. The default is a guest. */
  user?: User;
  services?: Partial<Services>;
  settings?: Partial<Settings>;
  sections?: SectionDefinition[];
}

/** Starts the app's real providers on fake services, in English. Pass `wrapper` to `renderHook`. */
export async function createProviders({
  user,
  settings,
  sections = [],
  ...options
}: RenderOptions = {}) {
  const services = Object.assign(createFakeServices(), options.services);
  await AsyncStorage.setItem(HAS_LAUNCHED_KEY, 'true');
  await writeSettings({ ...(await readSettings()), ...settings });
  await loadAsync(fontSources);
  const runtime = await loadRuntime(services, TEST_API_URL);
  const { queryClient, sessionStore } = runtime;
  if (user) {
    await sessionStore.actions.startSession({ token: TEST_TOKEN, user });
  }

  // A retry would delay each failure past the timeout of `waitFor`.
  const defaultOptions = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    ...defaultOptions,
    queries: { ...defaultOptions.queries, retry: false },
  });

  function Providers({ children }: PropsWithChildren) {
    return (
      <SafeAreaProvider>
        <AppProviders runtime={runtime}>
          <SectionsContext value={sections}>{children}</SectionsContext>
        </AppProviders>
      </SafeAreaProvider>
    );
  }
  return { wrapper: Providers, services, queryClient, sessionStore };
}

/** Renders a component that opens no screen. */
export async function renderWithProviders(element: ReactElement, options?: RenderOptions) {
  const { wrapper, ...context } = await createProviders(options);
  render(<NavigationContainer>{element}</NavigationContainer>, { wrapper });
  return context;
}

/** Renders `screens` in the root stack, starting on `initialRoute`. */
export async function renderScreens(
  screens: readonly ScreenDefinition[],
  initialRoute: { name: RouteName; params?: object },
  options: RenderOptions & { workers?: ReactElement } = {},
) {
  const { wrapper, ...context } = await createProviders(options);
  const navigation = createNavigationContainerRef<RootStackParamList>();
  render(
    <NavigationContainer ref={navigation} initialState={{ routes: [initialRoute] }}>
      <RootStack screens={screens} />
      {options.workers}
    </NavigationContainer>,
    { wrapper },
  );
  return { ...context, navigation };
}
