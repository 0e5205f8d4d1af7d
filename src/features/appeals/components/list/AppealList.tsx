import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/src/components/layout';
import { QueryErrorState, StaleDataBanner, usePagingProps } from '@/src/components/query';
import { Banner, Column, EmptyState, SkeletonCards } from '@/src/components/ui';
import { AppointmentCard } from '@/src/features/appointments';
import { useOpenSection } from '@/src/hooks/useOpenSection';
import type { AppealFilter } from '@/src/types/routes/appeals';

import { useAppealRows } from '../../hooks/useAppealRows';
import type { MyAppealsRow } from '../../rules/appealRows';
import { WaitingBanner } from '../WaitingBanner';
import { AppealCard } from './AppealCard';
import { LocalAppealCard } from './LocalAppealCard';

interface AppealListProps {
  filter: AppealFilter;
  /** Scrolls with the list, above its banners. */
  header: ReactNode;
}

function renderRow({ item: row }: { item: MyAppealsRow }): ReactElement {
  if ('slotStart' in row) {
    return <AppointmentCard appointment={row} />;
  }
  return 'registrationNo' in row ? <AppealCard appeal={row} /> : <LocalAppealCard appeal={row} />;
}

export function AppealList({ filter, header }: AppealListProps): ReactElement {
  const { t } = useTranslation(['appeals', 'common']);
  const openSection = useOpenSection();
  const { rows, query, isLoading, hasStorageFailed, loadError, refetchRows } =
    useAppealRows(filter);
  const pagingProps = usePagingProps(query);

  function renderEmptyState(): ReactElement {
    if (isLoading) {
      return <SkeletonCards />;
    }
    if (loadError) {
      return <QueryErrorState error={loadError} onRetry={refetchRows} />;
    }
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
      onRefresh={refetchRows}
      ListHeaderComponent={
        <Column gap="xl">
          {header}
          <WaitingBanner rows={rows} />
          {hasStorageFailed && <Banner tone="danger" message={t('list.storageFailed')} />}
          {loadError && rows.length > 0 ? (
            <Banner
              tone="neutral"
              icon="sync-problem"
              message={t('list.incomplete')}
              action={{ label: t('common:retry'), onPress: refetchRows }}
            />
          ) : (
            query && <StaleDataBanner query={query} />
          )}
        </Column>
      }
      ListEmptyComponent={renderEmptyState()}
      {...pagingProps}
    />
  );
}
