import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui';

import { useStyles } from '../styles/NewsCard.styles';

export function PlayBadge(): ReactElement {
  return (
    <View style={useStyles().playBadge}>
      <Icon name="play-arrow" color="onMedia" />
    </View>
  );
}
