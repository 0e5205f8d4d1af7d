import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import {
  createLinking,
  RootStack,
  ScreenErrorBoundary,
  useNavigationTheme,
} from '@/src/components/navigation';
import { SessionEndHandler } from '@/src/features/auth';
import { useSections } from '@/src/hooks/useSections';

import { SCREENS } from './screens';
import { WORKERS } from './workers';

export function AppNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const { tabSections } = useSections();

  return (
    <NavigationContainer
      theme={theme}
      linking={createLinking(SCREENS, tabSections)}
      onReady={hideSplashScreen}
    >
      {/* Each screen has its own boundary; this one is for headers, the tab bar and workers. */}
      <ScreenErrorBoundary>
        <RootStack screens={SCREENS} />
        <SessionEndHandler screens={SCREENS} />
        {WORKERS.map((Worker, index) => (
          <Worker key={index} />
        ))}
      </ScreenErrorBoundary>
    </NavigationContainer>
  );
}
