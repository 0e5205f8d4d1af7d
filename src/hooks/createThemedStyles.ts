import { StyleSheet } from 'react-native';

import { palettes, type Palette } from '@/src/constants/theme';
import { usePaletteScheme } from '@/src/context/PaletteContext';

/** Builds a style sheet once per theme, and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles(): Styles {
    return sheets[usePaletteScheme()];
  };
}
