import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/src/components/layout';
import { QueryContent, StaleDataBanner } from '@/src/components/query';
import { ActionCard, Column, EmptyState, SectionTitle, SkeletonRows } from '@/src/components/ui';

import { SetCard } from '../components/SetCard';
import { useLeaderboard } from '../hooks/useLeaderboard';
import { useQuizSets } from '../hooks/useQuizSets';

export function QuizSetsScreen(): ReactElement {
  const { t } = useTranslation('quiz');
  const navigation = useNavigation();
  const setsQuery = useQuizSets();
  const leaderboardQuery = useLeaderboard();
  const ownEntry = leaderboardQuery.data?.me;

  return (
    <ListScreen
      data={setsQuery.data}
      keyExtractor={(set) => set.id}
      renderItem={({ item }) => <SetCard set={item} />}
      onRefresh={() => Promise.all([setsQuery.refetch(), leaderboardQuery.refetch()])}
      ListHeaderComponent={
        <Column gap="xl">
          <StaleDataBanner query={setsQuery} />
          <ActionCard
            icon="emoji-events"
            tone="warning"
            title={t('leaderboard.title')}
            description={t('leaderboard.topPlayers')}
            badge={ownEntry && t('leaderboard.ownRank', { rank: ownEntry.rank })}
            onPress={() => navigation.navigate('Leaderboard')}
          />
          <SectionTitle title={t('sets.title')} />
        </Column>
      }
      ListEmptyComponent={
        <QueryContent query={setsQuery} skeleton={<SkeletonRows count={3} />}>
          {() => <EmptyState icon="quiz" title={t('sets.emptyTitle')} hint={t('sets.emptyHint')} />}
        </QueryContent>
      }
    />
  );
}
