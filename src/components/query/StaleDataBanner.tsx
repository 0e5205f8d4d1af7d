import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/src/api';
import { Banner } from '@/src/components/ui';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useIsOnline } from '@/src/hooks/useIsOnline';

interface StaleDataBannerProps {
  query: { data: unknown; dataUpdatedAt: number; error: unknown };
}

/** Says when cached content was fetched. Renders nothing while that content is current. */
export function StaleDataBanner({ query }: StaleDataBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt, error } = query;

  if (data === undefined || (isOnline && !error)) {
    return null;
  }
  const isOffline = !isOnline || error instanceof NetworkError;
  return (
    <Banner
      tone="neutral"
      icon={isOffline ? 'wifi-off' : 'sync-problem'}
      title={t(isOffline ? 'noConnection' : 'refreshFailed')}
      message={t('lastUpdated', { time: formatDateTime(dataUpdatedAt) })}
    />
  );
}
