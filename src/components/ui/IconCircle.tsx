import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/src/constants/theme';
import { usePalette } from '@/src/context/PaletteContext';

import { Icon, type IconName } from './Icon';
import { useStyles } from './styles/IconCircle.styles';

const DIAMETERS = { small: 36, medium: 44, large: 60 };
const ICON_SIZES = { small: 20, medium: 22, large: 30 };

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof DIAMETERS;
}

export function IconCircle({
  icon,
  tone = 'accent',
  size = 'medium',
}: IconCircleProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = usePalette()[`${tone}Tint`];
  const diameter = DIAMETERS[size];
  return (
    <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}>
      <Icon name={icon} color={tone} size={ICON_SIZES[size]} />
    </View>
  );
}
