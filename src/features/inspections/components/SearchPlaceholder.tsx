import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasProblemCode } from '@/src/api';
import { QueryContent } from '@/src/components/query';
import { EmptyState, SkeletonCards } from '@/src/components/ui';

import type { InspectionSearch } from '../hooks/useInspectionSearch';
import { NoResultsNotice } from './NoResultsNotice';

/** Replaces the results while there are none: a skeleton, an error or the reason. */
export function SearchPlaceholder({ search }: { search: InspectionSearch }): ReactElement {
  const { t } = useTranslation('inspections');
  if (hasProblemCode(search.results.error, 'query_needs_name')) {
    return (
      <EmptyState icon="edit" title={t('empty.needsName.title')} hint={t('empty.needsName.hint')} />
    );
  }
  return (
    <QueryContent query={search.results} skeleton={<SkeletonCards />}>
      {() => (
        <QueryContent query={search.coverage} skeleton={<SkeletonCards />}>
          {(coverage) => <NoResultsNotice search={search} coverage={coverage} />}
        </QueryContent>
      )}
    </QueryContent>
  );
}
