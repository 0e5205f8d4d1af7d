import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton, Row } from '@/src/components/ui';

import { HEADER_MAX_FONT_SCALE, useStyles } from './styles/Header.styles';

/** Honours the `title`, `headerRight` and `headerBackVisible` options. A long title wraps. */
export function StackHeader({ navigation, options, back }: NativeStackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const canGoBack = back !== undefined && options.headerBackVisible !== false;

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="xs" style={[styles.row, styles.stackRow]}>
        {canGoBack && (
          <IconButton
            icon="arrow-back"
            color="heading"
            label={t('back')}
            onPress={navigation.goBack}
          />
        )}
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          style={[styles.stackTitle, !canGoBack && styles.stackTitleWithoutBack]}
        >
          {options.title}
        </AppText>
        {options.headerRight?.({ canGoBack })}
      </Row>
    </View>
  );
}
