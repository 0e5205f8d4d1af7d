import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { palettes } from '@/src/constants/theme';
import { useServices } from '@/src/hooks/useServices';
import { useSettings } from '@/src/hooks/useSettings';

import { PaletteContext } from './PaletteContext';

/** Applies the theme setting to the app's views and to the system's: bars, keyboard, dialogs. */
export function PaletteProvider({ children }: { children: ReactNode }): ReactElement {
  const { appearance } = useServices();
  const { theme } = useSettings().settings;
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const palette = isDark ? palettes.dark : palettes.light;

  useEffect(() => {
    appearance.setTheme(theme);
  }, [appearance, theme]);

  useEffect(() => {
    void setBackgroundColorAsync(palette.background);
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
