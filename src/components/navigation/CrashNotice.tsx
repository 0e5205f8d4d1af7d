import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/src/components/layout';
import { Button, EmptyState } from '@/src/components/ui';

import { useStyles } from './styles/FailureNotice.styles';

export function CrashNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['navigation', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <ScrollScreen contentContainerStyle={styles.content}>
      <EmptyState
        icon="error-outline"
        tone="danger"
        title={t('crash.title')}
        hint={t('crash.hint')}
        action={{ label: t('common:retry'), onPress: onRetry }}
      />
      {navigation.canGoBack() && (
        <Button variant="text" label={t('crash.goBack')} onPress={navigation.goBack} />
      )}
    </ScrollScreen>
  );
}
