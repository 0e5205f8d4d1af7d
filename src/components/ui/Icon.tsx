import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import { sizes, type ColorName } from '@/src/constants/theme';
import { usePalette } from '@/src/context/PaletteContext';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, color = 'secondary', size }: IconProps): ReactElement {
  const palette = usePalette();
  return <MaterialIcons aria-hidden name={name} color={palette[color]} size={size ?? sizes.icon} />;
}
