import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/src/components/layout';
import { Banner, ListRow, RowGroup, Spinner } from '@/src/components/ui';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { useSession } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/types/routes';

import { AccountCard } from '../components/AccountCard';
import { SignOutRow } from '../components/SignOutRow';
import { useDataExport } from '../hooks/useDataExport';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation('account');
  const getErrorMessage = useErrorMessage();
  const { user } = useSession();
  const dataExport = useDataExport();

  return (
    <ScrollScreen>
      {user && <AccountCard user={user} />}
      <RowGroup title={t('groups.data')}>
        <ListRow
          icon="download"
          title={t('export.title')}
          description={t('export.description')}
          trailing={dataExport.isPending ? <Spinner /> : undefined}
          onPress={dataExport.isPending ? undefined : dataExport.mutate}
        />
        <ListRow
          icon="delete-outline"
          tone="danger"
          title={t('deletion.action')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {dataExport.isError && (
        <Banner
          tone="danger"
          title={t('export.failed')}
          message={getErrorMessage(dataExport.error)}
        />
      )}
      <RowGroup title={t('groups.sessions')}>
        <SignOutRow scope="thisDevice" />
        <SignOutRow scope="allDevices" />
      </RowGroup>
    </ScrollScreen>
  );
}
