import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { FunctionComponent, ReactElement } from 'react';

import { useLanguage } from '@/src/hooks/useLanguage';
import { translateKey } from '@/src/i18n';
import type { RootStackParamList, ScreenDefinition } from '@/src/types/routes';

import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { SignInGuard } from './SignInGuard';
import { StackHeader } from './StackHeader';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The app's one stack navigator. It starts on the first of `screens`. */
export function RootStack({ screens }: { screens: readonly ScreenDefinition[] }): ReactElement {
  const language = useLanguage();

  return (
    <Stack.Navigator screenOptions={{ header: (headerProps) => <StackHeader {...headerProps} /> }}>
      {screens.map(({ name, component, titleKey, requiresSignIn, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          // `ScreenDefinition` has already matched each component's props to its name.
          component={component as FunctionComponent}
          options={{ title: translateKey(titleKey, language), ...options }}
          layout={({ children }) => (
            <ScreenErrorBoundary>
              {requiresSignIn ? <SignInGuard>{children}</SignInGuard> : children}
            </ScreenErrorBoundary>
          )}
        />
      ))}
    </Stack.Navigator>
  );
}
