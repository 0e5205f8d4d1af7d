import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/src/components/layout';
import { QueryContent, StaleDataBanner } from '@/src/components/query';
import { EmptyState, SkeletonDetails } from '@/src/components/ui';
import { useOpenSection } from '@/src/hooks/useOpenSection';
import type { ScreenProps } from '@/src/types/routes';

import { OfficeDetails } from '../components/OfficeDetails';
import { useOffices } from '../hooks/useOffices';

export function OfficeDetailScreen({ route }: ScreenProps<'OfficeDetail'>): ReactElement {
  const { t } = useTranslation('offices');
  const openSection = useOpenSection();
  const officesQuery = useOffices();
  const office = officesQuery.data?.find(({ id }) => id === route.params.officeId);

  return (
    <ScrollScreen onRefresh={officesQuery.refetch}>
      <StaleDataBanner query={officesQuery} />
      <QueryContent query={officesQuery} skeleton={<SkeletonDetails />}>
        {() =>
          office ? (
            <OfficeDetails office={office} />
          ) : (
            <EmptyState
              icon="location-off"
              title={t('notListed.title')}
              hint={t('notListed.hint')}
              action={{ label: t('notListed.action'), onPress: () => openSection('Contacts') }}
            />
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}
