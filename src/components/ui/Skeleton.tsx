import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { radii } from '@/src/constants/theme';
import { usePalette } from '@/src/context/PaletteContext';

import { Column } from './Stack';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 0.35 }, to: { opacity: 0.75 } },
  animationDuration: 750,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** One block in the shape of the content that is loading. */
export function Skeleton({ width = '100%', height = 14, radius }: SkeletonProps): ReactElement {
  const backgroundColor = usePalette().skeleton;
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, height, backgroundColor, borderRadius: radius ?? radii.chip, opacity: 0.55 },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}

/** Presents its `Skeleton` blocks to a screen reader as one "Loading" element. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="xl">
      {children}
    </Column>
  );
}
