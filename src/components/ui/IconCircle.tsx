import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/src/constants/theme';
import { usePalette } from '@/src/context/PaletteContext';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';

import { Icon, type IconName } from './Icon';
import { useStyles } from './styles/IconCircle.styles';

const DIAMETERS = { small: 36, medium: 44, large: 60 };
const ICON_SIZES = { small: 20, medium: 22, large: 30 };

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof DIAMETERS;
}

/** A small or medium circle stands beside text, so it renders nothing when the text is large. */
export function IconCircle({
  icon,
  tone = 'accent',
  size = 'medium',
}: IconCircleProps): ReactElement | null {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const backgroundColor = usePalette()[`${tone}Tint`];
  const diameter = DIAMETERS[size];
  if (isTextLarge && size !== 'large') {
    return null;
  }
  return (
    <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}>
      <Icon name={icon} color={tone} size={ICON_SIZES[size]} />
    </View>
  );
}
