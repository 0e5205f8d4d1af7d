import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/src/components/layout';
import { QueryContent } from '@/src/components/query';
import { EmptyState, SkeletonRows } from '@/src/components/ui';

import { OfficeDirectory } from '../components/OfficeDirectory';
import { useOffices } from '../hooks/useOffices';

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation('offices');
  const officesQuery = useOffices();

  if (officesQuery.data?.length) {
    return <OfficeDirectory directory={officesQuery.data} />;
  }

  return (
    <ScrollScreen onRefresh={officesQuery.refetch}>
      <QueryContent query={officesQuery} skeleton={<SkeletonRows />}>
        {() => <EmptyState icon="place" title={t('empty.title')} hint={t('empty.hint')} />}
      </QueryContent>
    </ScrollScreen>
  );
}
