import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { AppText, Column } from '@/src/components/ui';
import { usePalette } from '@/src/context/PaletteContext';

import { useStyles } from '../../styles/HubHero.styles';

const RIPPLE_RADII = [58, 88, 120, 154];
const MAX_FONT_SCALE_WITH_ILLUSTRATION = 1.3;

/** A letter, and the answer that spreads back from it. */
function HeroIllustration(): ReactElement {
  const { onBrand, brandStart, brandEnd, brandHighlight } = usePalette();
  return (
    <Svg width={230} height={190} style={useStyles().illustration}>
      {RIPPLE_RADII.map((radius) => (
        <Circle key={radius} cx={162} cy={74} r={radius} fill={brandHighlight} opacity={0.06} />
      ))}
      <G transform="rotate(-8 154 78)">
        <Rect x={120} y={34} width={68} height={88} rx={10} fill={onBrand} />
        <Path d="M133 54h22" stroke={brandStart} strokeWidth={6} strokeLinecap="round" />
        <Path
          d="M132 70h44M132 81h44M132 92h44M132 103h24"
          stroke={brandStart}
          strokeOpacity={0.3}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </G>
      <Path d="M169 42a21 21 0 1 1 21 21h-18a3 3 0 0 1-3-3z" fill={brandHighlight} />
      <Path
        d="m181 42.5 6 6 12-13"
        fill="none"
        stroke={brandEnd}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function HubHero(): ReactElement {
  const { t } = useTranslation('appeals');
  const styles = useStyles();
  const palette = usePalette();
  const gradientId = useId();
  const hasIllustration = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_ILLUSTRATION;

  return (
    <View style={styles.hero}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
              <Stop offset={0} stopColor={palette.brandStart} />
              <Stop offset={1} stopColor={palette.brandEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
        {hasIllustration && <HeroIllustration />}
      </View>
      <Column gap="sm" style={hasIllustration && styles.besideIllustration}>
        <AppText role="heading" variant="title" color="onBrand">
          {t('hub.title')}
        </AppText>
        <AppText variant="caption" color="onBrand">
          {t('hub.subtitle')}
        </AppText>
      </Column>
    </View>
  );
}
