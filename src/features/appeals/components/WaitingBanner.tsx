import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';

import { isAnyAppealBeingSent, uploadProgressChanged } from '../outbox/uploadProgress';
import type { MyAppealsRow } from '../rules/appealRows';

/** Renders nothing unless one of `rows` is in the outbox and cannot reach the server. */
export function WaitingBanner({ rows }: { rows: MyAppealsRow[] }): ReactElement | null {
  const { t } = useTranslation('appeals');
  const isOnline = useIsOnline();
  const isRetrying = useSyncExternalStore(uploadProgressChanged.subscribe, isAnyAppealBeingSent);
  const isWaiting = rows.some(
    (row) => row.status === 'sending' && (!isOnline || (row.failureCount > 0 && !isRetrying)),
  );
  if (!isWaiting) {
    return null;
  }

  return (
    <Banner
      tone="warning"
      icon="cloud-off"
      title={t('outbox.waitingTitle')}
      message={t('outbox.waitingMessage')}
    />
  );
}
