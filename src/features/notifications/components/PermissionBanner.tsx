import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';
import { useSettings } from '@/src/hooks/useSettings';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Renders only if notifications are on in the app and blocked by the OS. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation(['notifications', 'common']);
  const { externalLinks } = useServices();
  const { settings } = useSettings();
  const { status } = useNotificationPermission();

  if (!settings.notifications || status !== 'denied') {
    return null;
  }

  return (
    <Banner
      icon="notifications-off"
      message={t('permissionDenied')}
      action={{ label: t('common:openSettings'), onPress: () => void externalLinks.openSettings() }}
    />
  );
}
