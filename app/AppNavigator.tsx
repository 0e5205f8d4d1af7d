import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { createLinking, RootStack, useNavigationTheme } from '@/src/components/navigation';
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
      <RootStack screens={SCREENS} />
      <SessionEndHandler screens={SCREENS} />
      {WORKERS.map((Worker, index) => (
        <Worker key={index} />
      ))}
    </NavigationContainer>
  );
}
