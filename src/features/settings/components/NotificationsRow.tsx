import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { ListRow } from '@/src/components/ui';
import { spacing } from '@/src/constants/theme';
import { usePalette } from '@/src/context/PaletteContext';
import { useSettings } from '@/src/hooks/useSettings';

export function NotificationsRow(): ReactElement {
  const { t } = useTranslation('settings');
  const palette = usePalette();
  const { settings, updateSettings } = useSettings();

  return (
    <ListRow
      icon="notifications-none"
      title={t('notifications.title')}
      description={t('notifications.description')}
      trailing={
        <Switch
          accessibilityLabel={t('notifications.title')}
          value={settings.notifications}
          onValueChange={(notifications) => updateSettings({ notifications })}
          hitSlop={spacing.xl}
          trackColor={{ false: palette.inputBorder, true: palette.accent }}
          thumbColor={palette.onBrand}
          ios_backgroundColor={palette.inputBorder}
        />
      }
    />
  );
}
