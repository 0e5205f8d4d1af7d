import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/src/components/layout';
import { EmptyState } from '@/src/components/ui';

import { useStyles } from './styles/FailureNotice.styles';

export function StartupFailureNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['navigation', 'common']);
  const styles = useStyles();

  return (
    <ScrollScreen contentContainerStyle={styles.content}>
      <EmptyState
        icon="error-outline"
        tone="danger"
        title={t('startupFailure.title')}
        hint={t('startupFailure.hint')}
        action={{ label: t('common:retry'), onPress: onRetry }}
      />
    </ScrollScreen>
  );
}
