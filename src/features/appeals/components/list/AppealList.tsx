import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/src/components/layout';
import { QueryErrorState, StaleDataBanner } from '@/src/components/query';
import { Banner, Button, Column, EmptyState, SkeletonCards } from '@/src/components/ui';
import { useOpenSection } from '@/src/hooks/useOpenSection';
import type { AppealFilter } from '@/src/types/routes/appeals';

import { useAppealRows } from '../../hooks/useAppealRows';
import type { AppealRow } from '../../rules/appealRows';
import { WaitingBanner } from '../WaitingBanner';
import { AppealCard } from './AppealCard';
import { LocalAppealCard } from './LocalAppealCard';

interface AppealListProps {
  filter: AppealFilter;
  /** Scrolls with the list, above its banners. */
  header: ReactNode;
}

function renderRow({ item: row }: { item: AppealRow }): ReactElement {
  return 'registrationNo' in row ? <AppealCard appeal={row} /> : <LocalAppealCard appeal={row} />;
}

export function AppealList({ filter, header }: AppealListProps): ReactElement {
  const { t } = useTranslation('appeals');
  const openSection = useOpenSection();
  const { rows, query, isLoading, hasStorageFailed } = useAppealRows(filter);

  function loadNextPage(): void {
    if (query?.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function renderEmptyState(): ReactElement {
    if (isLoading) return <SkeletonCards />;
    if (query?.error && !query.data)
      return <QueryErrorState error={query.error} onRetry={query.refetch} />;
    return (
      <EmptyState
        icon="inbox"
        title={t(`empty.${filter}.title`)}
        hint={t(`empty.${filter}.hint`)}
        action={{ label: t('newAppeal'), onPress: () => openSection('Appeals') }}
      />
    );
  }

  return (
    <ListScreen
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={renderRow}
      onRefresh={async () => query?.refetch()}
      onEndReached={query?.isFetchNextPageError ? undefined : loadNextPage}
      ListHeaderComponent={
        <Column gap="xl">
          {header}
          <WaitingBanner rows={rows} />
          {hasStorageFailed && <Banner tone="danger" message={t('list.storageFailed')} />}
          {query && <StaleDataBanner query={query} />}
        </Column>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        query?.hasNextPage ? (
          <Button
            variant="text"
            label={t('list.showMore')}
            isLoading={query.isFetchingNextPage}
            onPress={loadNextPage}
          />
        ) : null
      }
    />
  );
}
