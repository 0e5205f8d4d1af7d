import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/src/components/layout';
import { ListRow, RowGroup } from '@/src/components/ui';
import { PermissionBanner } from '@/src/features/notifications';
import { useSession } from '@/src/hooks/useSession';

import { ClearCacheRow } from '../components/ClearCacheRow';
import { LanguageRow } from '../components/LanguageRow';
import { NotificationsRow } from '../components/NotificationsRow';
import { ThemeSegments } from '../components/ThemeSegments';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'account']);
  const navigation = useNavigation();
  const { user } = useSession();

  return (
    <ScrollScreen>
      <ThemeSegments />
      <RowGroup title={t('groups.general')}>
        <LanguageRow />
        <ListRow
          icon="dashboard-customize"
          title={t('tabs.title')}
          description={t('tabs.description')}
          onPress={() => navigation.navigate('TabEditor')}
        />
        <NotificationsRow />
      </RowGroup>
      <PermissionBanner />
      <RowGroup title={t('groups.data')}>
        {user && (
          <ListRow
            icon="person-outline"
            title={t('account:title')}
            description={user.email}
            maxDescriptionLines={1}
            onPress={() => navigation.navigate('Account')}
          />
        )}
        <ClearCacheRow />
        <ListRow
          icon="info-outline"
          title={t('about.title')}
          description={t('about.description')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
