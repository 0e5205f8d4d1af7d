import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/src/components/layout';
import { QueryContent, StaleDataBanner } from '@/src/components/query';
import { AppText, Column, EmptyState, SectionTitle, SkeletonRows } from '@/src/components/ui';

import { LeaderboardRow } from '../components/LeaderboardRow';
import { OwnRankSection } from '../components/OwnRankSection';
import { useLeaderboard } from '../hooks/useLeaderboard';

export function LeaderboardScreen(): ReactElement {
  const { t } = useTranslation('quiz');
  const query = useLeaderboard();

  return (
    <ListScreen
      data={query.data?.items}
      keyExtractor={(entry) => String(entry.rank)}
      renderItem={({ item }) => <LeaderboardRow entry={item} />}
      onRefresh={query.refetch}
      ListHeaderComponent={
        <Column gap="xl">
          <StaleDataBanner query={query} />
          {query.data && <OwnRankSection entry={query.data.me} />}
          <SectionTitle title={t('leaderboard.topPlayers')} />
        </Column>
      }
      ListFooterComponent={
        query.data?.items.length ? (
          <AppText variant="caption" align="center">
            {t('leaderboard.explanation')}
          </AppText>
        ) : null
      }
      ListEmptyComponent={
        <QueryContent query={query} skeleton={<SkeletonRows />}>
          {() => (
            <EmptyState
              icon="emoji-events"
              title={t('leaderboard.emptyTitle')}
              hint={t('leaderboard.emptyHint')}
            />
          )}
        </QueryContent>
      }
    />
  );
}
