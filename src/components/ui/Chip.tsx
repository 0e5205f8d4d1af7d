import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/src/constants/theme';
import { usePalette } from '@/src/context/PaletteContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useStyles } from './styles/Chip.styles';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon name={icon} color={tone} size={14} />}
      <AppText variant="chip" color={tone}>
        {label}
      </AppText>
    </View>
  );
}
