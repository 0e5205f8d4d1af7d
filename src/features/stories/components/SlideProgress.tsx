import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { Row } from '@/src/components/ui';

import { SLIDE_DURATION_MS } from '../hooks/useSlideTimer';
import { useStyles } from '../styles/SlidePlayer.styles';

const FILL_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { width: '0%' }, to: { width: '100%' } },
  animationDuration: SLIDE_DURATION_MS,
  animationTimingFunction: 'linear',
  animationFillMode: 'both',
};

interface SlideProgressProps {
  slideIndex: number;
  slideCount: number;
  /** Whether the slide ends by itself. */
  isTimed: boolean;
  isRunning: boolean;
}

export function SlideProgress({
  slideIndex,
  slideCount,
  isTimed,
  isRunning,
}: SlideProgressProps): ReactElement {
  const { t } = useTranslation('stories');
  const styles = useStyles();
  const isAnimated = !useReducedMotion() && isTimed;
  const animation: CSSAnimationProperties = {
    ...FILL_ANIMATION,
    animationPlayState: isRunning ? 'running' : 'paused',
  };

  return (
    <Row
      accessible
      role="img"
      aria-label={t('position', { number: slideIndex + 1, total: slideCount })}
      gap="xs"
    >
      {Array.from({ length: slideCount }, (_, index) => (
        <View key={index} style={styles.track}>
          {index <= slideIndex && (
            <Animated.View style={[styles.fill, isAnimated && index === slideIndex && animation]} />
          )}
        </View>
      ))}
    </Row>
  );
}
