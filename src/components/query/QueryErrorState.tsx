import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasProblemCode, NetworkError } from '@/src/api';
import { EmptyState } from '@/src/components/ui';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';

interface QueryErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** The placeholder of content that failed to load and has no cached copy. */
export function QueryErrorState({ error, onRetry }: QueryErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = error instanceof NetworkError;

  if (hasProblemCode(error, 'not_found')) {
    return (
      <EmptyState
        icon="link-off"
        tone="neutral"
        title={t('notFound.title')}
        hint={t('notFound.hint')}
      />
    );
  }
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'error-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={t(isOffline ? 'noConnection' : 'loadFailed')}
      hint={getErrorMessage(error)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
