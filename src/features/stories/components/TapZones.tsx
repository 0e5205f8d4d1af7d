import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/src/components/ui';

import { useStyles } from '../styles/SlidePlayer.styles';

const HOLD_DELAY_MS = 250;

interface TapZonesProps {
  onPrevious: () => void;
  onNext: () => void;
  onHoldChange: (isHeld: boolean) => void;
}

/** A tap on the left third goes back, and on the rest forward. A hold on either pauses. */
export function TapZones({ onPrevious, onNext, onHoldChange }: TapZonesProps): ReactElement {
  const { t } = useTranslation('stories');
  const styles = useStyles();
  const holdProps = {
    delayLongPress: HOLD_DELAY_MS,
    onLongPress: () => onHoldChange(true),
    onPressOut: () => onHoldChange(false),
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.zones]}>
      <AppPressable
        aria-label={t('previous')}
        onPress={onPrevious}
        style={styles.previousZone}
        {...holdProps}
      />
      <AppPressable
        aria-label={t('next')}
        onPress={onNext}
        style={styles.nextZone}
        {...holdProps}
      />
    </View>
  );
}
