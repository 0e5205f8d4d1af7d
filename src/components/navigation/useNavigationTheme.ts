import { DefaultTheme, type Theme } from '@react-navigation/native';

import { usePalette, usePaletteScheme } from '@/src/context/PaletteContext';

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  const scheme = usePaletteScheme();

  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.surface,
      text: palette.heading,
      border: palette.cardBorder,
      notification: palette.danger,
    },
  };
}
