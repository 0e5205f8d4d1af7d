import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeaderboardEntry } from '@/src/api/generated/sdk';
import { AppText, Card, Column, Row } from '@/src/components/ui';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';

import { useDurationText } from '../hooks/useDurationText';
import { useStyles } from '../styles/RowCard.styles';
import { CircleBadge } from './CircleBadge';

const MEDAL_RANK_COUNT = 3;

export function LeaderboardRow({ entry }: { entry: LeaderboardEntry }): ReactElement {
  const { t } = useTranslation('quiz');
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { rank, displayName, score, isCurrentUser } = entry;
  const durationText = useDurationText(entry.durationSec);
  const scoreText = t('points', { count: score });
  const rankText = t(isCurrentUser ? 'leaderboard.ownRank' : 'leaderboard.rank', { rank });

  return (
    <Card
      accessible
      role="group"
      aria-label={[rankText, displayName, scoreText, durationText].join(', ')}
      style={[styles.card, isCurrentUser && styles.highlighted]}
    >
      <Row gap="xl">
        <CircleBadge
          label={String(rank)}
          tone={rank <= MEDAL_RANK_COUNT ? 'warning' : 'neutral'}
          isFilled={isCurrentUser}
        />
        <Column gap="xxs" isFlexible>
          <AppText variant="bodyStrong">{displayName}</AppText>
          {isTextLarge && (
            <AppText variant="bodyStrong" color="accent">
              {scoreText}
            </AppText>
          )}
          <AppText variant="caption" color="body">
            {durationText}
          </AppText>
        </Column>
        {!isTextLarge && (
          <AppText variant="heading" color="accent" style={styles.score}>
            {score}
          </AppText>
        )}
      </Row>
    </Card>
  );
}
