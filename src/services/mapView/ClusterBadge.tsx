import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/ui';

import { useStyles } from './styles/MapView.styles';

export function ClusterBadge({ markerCount }: { markerCount: number }): ReactElement {
  const styles = useStyles();
  return (
    // Android redraws a marker after the layout of its first child, so the count must be inside it.
    <View collapsable={false} style={styles.cluster}>
      <AppText variant="chip" color="onAccent" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {markerCount}
      </AppText>
    </View>
  );
}
