import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionTitle } from '@/src/components/ui';
import { useGuardedNavigate } from '@/src/hooks/useGuardedNavigate';

import { InspectionSearchList } from '../components/InspectionSearchList';
import { RecentSearches } from '../components/RecentSearches';
import { useInspectionSearch } from '../hooks/useInspectionSearch';
import { hasClearableFilters } from '../rules/searchCriteria';

export function RegisterSearchScreen(): ReactElement {
  const { t } = useTranslation('inspections');
  const navigation = useNavigation();
  const navigate = useGuardedNavigate();
  const search = useInspectionSearch('register');
  const isIdle = search.criteria.query === '' && !hasClearableFilters(search.criteria);

  return (
    <InspectionSearchList search={search}>
      {isIdle && (
        <>
          <RowGroup>
            <ListRow
              icon="event-note"
              title={t('plan.title')}
              description={t('plan.description')}
              onPress={() => navigation.navigate('InspectionPlan')}
            />
            <ListRow
              icon="notifications-none"
              title={t('subscriptions.title')}
              description={t('subscriptions.description')}
              onPress={() => navigate('Subscriptions')}
            />
          </RowGroup>
          <RecentSearches onSelect={search.submitSearch} />
          <SectionTitle title={t('search.latest')} />
        </>
      )}
    </InspectionSearchList>
  );
}
