import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Logo, Row } from '@/src/components/ui';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';
import type { TabName } from '@/src/types/sections';

import { HEADER_MAX_FONT_SCALE, useStyles } from './styles/Header.styles';

interface TabHeaderProps {
  tabName: TabName;
  /** The buttons at the trailing edge. */
  children: ReactNode;
}

export function TabHeader({ tabName, children }: TabHeaderProps): ReactElement {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="lg" style={[styles.row, styles.tabRow]}>
        <Logo />
        <View style={styles.tabTitles}>
          <AppText
            role="heading"
            variant="heading"
            color="accent"
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          >
            {t(`sections.${tabName}.title`)}
          </AppText>
          {!isTextLarge && (
            <AppText variant="caption">{t(`sections.${tabName}.description`)}</AppText>
          )}
        </View>
        {children}
      </Row>
    </View>
  );
}
