import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuizQuestion, QuizReviewItem } from '@/src/api/generated/sdk';
import { AppText, Card, Chip, Column, Divider, Row } from '@/src/components/ui';

const OUTCOME_APPEARANCES = {
  correct: { tone: 'success', icon: 'check' },
  incorrect: { tone: 'danger', icon: 'close' },
  timedOut: { tone: 'warning', icon: 'timer-off' },
} as const;

interface ReviewCardProps {
  /** From 1. */
  questionNumber: number;
  question: QuizQuestion;
  /** Null if the time ran out. */
  selectedIndex: number | null;
  review: QuizReviewItem;
}

export function ReviewCard({
  questionNumber,
  question,
  selectedIndex,
  review,
}: ReviewCardProps): ReactElement {
  const { t } = useTranslation('quiz');
  const failure = selectedIndex === null ? 'timedOut' : 'incorrect';
  const outcome = review.isCorrect ? 'correct' : failure;

  return (
    <Card>
      <Row isSpread isWrapping>
        <AppText variant="caption">{t('review.question', { questionNumber })}</AppText>
        <Chip label={t(`review.${outcome}`)} {...OUTCOME_APPEARANCES[outcome]} />
      </Row>
      <AppText variant="subheading">{question.text}</AppText>
      {selectedIndex !== null && !review.isCorrect && (
        <Column accessible gap="xxs">
          <AppText variant="caption">{t('review.ownAnswer')}</AppText>
          <AppText color="danger">{question.options[selectedIndex]}</AppText>
        </Column>
      )}
      <Column accessible gap="xxs">
        <AppText variant="caption">{t('review.correctAnswer')}</AppText>
        <AppText variant="bodyStrong" color="success">
          {question.options[review.correctIndex]}
        </AppText>
      </Column>
      <Divider />
      <AppText selectable>{review.explanation}</AppText>
    </Card>
  );
}
