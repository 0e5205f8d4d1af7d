import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText, Column } from '@/src/components/ui';
import { usePalette } from '@/src/context/PaletteContext';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';

import { useStyles } from '../../styles/HubHero.styles';
import { HeroIllustration } from './HeroIllustration';

export function HubHero(): ReactElement {
  const { t } = useTranslation('appeals');
  const styles = useStyles();
  const palette = usePalette();
  const gradientId = useId();
  const hasIllustration = !useIsTextLarge();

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
