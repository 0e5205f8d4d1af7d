import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { ScrollScreen } from '@/src/components/layout';
import { EmptyState } from '@/src/components/ui';
import { palettes } from '@/src/constants/theme';
import { PaletteContext } from '@/src/context/PaletteContext';

import { useStyles } from './styles/FailureNotice.styles';

/** Shown before the settings are known, so it follows the system's theme. */
export function StartupFailureNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['navigation', 'common']);
  const styles = useStyles();
  const isDark = useColorScheme() === 'dark';

  return (
    <PaletteContext value={isDark ? palettes.dark : palettes.light}>
      <ScrollScreen contentContainerStyle={styles.content}>
        <EmptyState
          icon="error-outline"
          tone="danger"
          title={t('startupFailure.title')}
          hint={t('startupFailure.hint')}
          action={{ label: t('common:retry'), onPress: onRetry }}
        />
      </ScrollScreen>
    </PaletteContext>
  );
}
