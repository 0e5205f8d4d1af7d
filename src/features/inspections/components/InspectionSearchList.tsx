import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinPages } from '@/src/api';
import { zInspectionQuery } from '@/src/api/generated/schemas/zod.gen';
import { ListScreen } from '@/src/components/layout';
import { StaleDataBanner, usePagingProps } from '@/src/components/query';
import { Column, IconText, SearchField } from '@/src/components/ui';
import { useFormatters } from '@/src/hooks/useFormatters';
import { taxIdSchema } from '@/src/rules/taxId';

import type { InspectionSearch } from '../hooks/useInspectionSearch';
import { InspectionCard } from './InspectionCard';
import { SearchFilterBar } from './SearchFilterBar';
import { SearchPlaceholder } from './SearchPlaceholder';
import { SubscriptionCard } from './SubscriptionCard';

interface InspectionSearchListProps {
  search: InspectionSearch;
  /** Shown between the filters and the results. */
  children?: ReactNode;
}

export function InspectionSearchList({
  search,
  children,
}: InspectionSearchListProps): ReactElement {
  const { t } = useTranslation('inspections');
  const { formatDateTime } = useFormatters();
  const { results, coverage, openInspection } = search;
  const taxId = taxIdSchema.safeParse(search.criteria.query).data;
  const updatedAt = coverage.data?.updatedAt;
  const pagingProps = usePagingProps(results);

  return (
    <ListScreen
      data={joinPages(results.data?.pages)}
      keyExtractor={(inspection) => inspection.id}
      renderItem={({ item }) => <InspectionCard inspection={item} onOpen={openInspection} />}
      onRefresh={() => Promise.all([results.refetch(), coverage.refetch()])}
      ListHeaderComponent={
        <Column gap="xl">
          <Column gap="xs">
            <SearchField
              label={t('search.label')}
              placeholder={t('search.placeholder')}
              maxLength={zInspectionQuery.maxLength ?? undefined}
              value={search.text}
              onChangeText={search.typeText}
              onSubmitEditing={() => search.submitSearch(search.text)}
            />
            <SearchFilterBar search={search} />
            {updatedAt ? (
              <IconText
                icon="update"
                text={t('search.updatedAt', { time: formatDateTime(updatedAt) })}
              />
            ) : null}
          </Column>
          <StaleDataBanner query={results} />
          {taxId ? <SubscriptionCard taxId={taxId} /> : null}
          {children}
        </Column>
      }
      ListEmptyComponent={<SearchPlaceholder search={search} />}
      {...pagingProps}
    />
  );
}
