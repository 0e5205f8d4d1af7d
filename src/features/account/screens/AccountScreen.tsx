import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/src/components/layout';
import { ListRow, RowGroup } from '@/src/components/ui';
import { DisplayNameRow } from '@/src/features/quiz';
import { useSession } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/types/routes';

import { AccountHeader } from '../components/AccountHeader';
import { ExportCard } from '../components/ExportCard';
import { SignOutRow } from '../components/SignOutRow';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation('account');
  const { user } = useSession();

  return (
    <ScrollScreen>
      {user && (
        <>
          <AccountHeader user={user} />
          <RowGroup>
            <DisplayNameRow displayName={user.displayName} />
          </RowGroup>
        </>
      )}
      <RowGroup title={t('groups.sessions')}>
        <SignOutRow scope="thisDevice" />
        <SignOutRow scope="allDevices" />
      </RowGroup>
      <ExportCard title={t('groups.data')} />
      <RowGroup>
        <ListRow
          icon="delete-outline"
          tone="danger"
          title={t('deletion.action')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
