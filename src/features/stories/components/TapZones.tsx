import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/src/components/ui';

import type { HoldProps } from '../hooks/useHoldGesture';
import { useStyles } from '../styles/SlidePlayer.styles';

interface TapZonesProps {
  onPrevious: () => void;
  onNext: () => void;
  holdProps: HoldProps;
}

/** A tap on the left third goes back, and on the rest forward. A hold on either pauses. */
export function TapZones({ onPrevious, onNext, holdProps }: TapZonesProps): ReactElement {
  const { t } = useTranslation('stories');
  const styles = useStyles();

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
