import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuizResult } from '@/src/api/generated/sdk';
import { AppText, Card, Chip, Column, Divider, IconCircle, Row } from '@/src/components/ui';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import { useDurationText } from '../hooks/useDurationText';
import { MAX_SET_SCORE } from '../rules/answer';
import { useStyles } from '../styles/ScoreCard.styles';

interface ScoreCardProps {
  setTitle: string;
  result: QuizResult;
}

export function ScoreCard({ setTitle, result }: ScoreCardProps): ReactElement {
  const { t } = useTranslation('quiz');
  const styles = useStyles();
  const { score, correctCount, timeBonus, review, rank, bestScore } = result;
  const scoreText = t('points', { count: score });
  const durationText = useDurationText(result.durationSec);
  useAnnouncement(scoreText);

  const details = [
    [t('result.correctAnswers'), t('result.ratio', { correctCount, questionCount: review.length })],
    [t('result.timeBonus'), `+${timeBonus}`],
    [t('result.duration'), durationText],
  ];

  return (
    <Card>
      <Column style={styles.summary}>
        <IconCircle icon="emoji-events" tone="warning" size="large" />
        <AppText role="heading" variant="display" align="center">
          {scoreText}
        </AppText>
        <AppText align="center">{setTitle}</AppText>
      </Column>
      {rank !== undefined && (
        <Row isWrapping style={styles.chips}>
          <Chip tone="warning" label={t('leaderboard.ownRank', { rank })} />
          <Chip tone="success" label={t('bestScore', { score: bestScore, max: MAX_SET_SCORE })} />
        </Row>
      )}
      <Divider />
      {details.map(([label, value]) => (
        <Row key={label} accessible isSpread>
          <AppText>{label}</AppText>
          <AppText variant="bodyStrong" align="right">
            {value}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}
