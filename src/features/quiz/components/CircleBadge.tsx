import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/ui';
import type { Tone } from '@/src/constants/theme';
import { usePalette } from '@/src/context/PaletteContext';

import { useStyles } from '../styles/CircleBadge.styles';

interface CircleBadgeProps {
  label: string;
  tone: Tone;
  /** Fills the badge with the accent colour, whatever its `tone`. */
  isFilled: boolean;
}

/** An option's letter or a player's rank. */
export function CircleBadge({ label, tone, isFilled }: CircleBadgeProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = usePalette()[isFilled ? 'accent' : (`${tone}Tint` as const)];

  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="bodyStrong" color={isFilled ? 'onAccent' : tone}>
        {label}
      </AppText>
    </View>
  );
}
