import { createContext, use } from 'react';

import { palettes, type ColorScheme, type Palette } from '@/src/constants/theme';

export const PaletteContext = createContext<Palette>(palettes.light);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Returns the active scheme, for a native view that draws its own colours. */
export function usePaletteScheme(): ColorScheme {
  return usePalette() === palettes.dark ? 'dark' : 'light';
}
