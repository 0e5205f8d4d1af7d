import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RegisterCoverage } from '@/src/api/generated/sdk';
import { EmptyState, type IconName } from '@/src/components/ui';

import type { InspectionSearch } from '../hooks/useInspectionSearch';
import { type EmptyReason, getEmptyReason, getLoadedYears } from '../rules/coverage';
import { clearFilters, hasClearableFilters } from '../rules/searchCriteria';

const ICONS: Record<EmptyReason, IconName> = {
  registerNotLoaded: 'hourglass-empty',
  yearNotLoaded: 'event-busy',
  planNotLoaded: 'event-busy',
  incompleteNumber: 'pin',
  noNumberMatches: 'search-off',
  noMatches: 'search-off',
};

interface NoResultsNoticeProps {
  search: InspectionSearch;
  coverage: RegisterCoverage;
}

export function NoResultsNotice({ search, coverage }: NoResultsNoticeProps): ReactElement {
  const { t } = useTranslation('inspections');
  const { criteria, setFilters } = search;
  const reason = getEmptyReason(criteria, coverage);
  const title = t(`empty.${reason}.title`, { year: criteria.filters.year });
  const hint = t(`empty.${reason}.hint`);
  const years = getLoadedYears(coverage, criteria.scope).join(', ');
  const clearAction = {
    label: t('filters.clear'),
    onPress: () => setFilters(clearFilters(criteria)),
  };

  return (
    <EmptyState
      icon={ICONS[reason]}
      title={title}
      hint={
        years && reason !== 'incompleteNumber'
          ? `${hint}\n\n${t('empty.loadedYears', { years })}`
          : hint
      }
      action={hasClearableFilters(criteria) ? clearAction : undefined}
    />
  );
}
