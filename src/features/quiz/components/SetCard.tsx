import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuizSetSummary } from '@/src/api/generated/sdk';
import { ActionCard } from '@/src/components/ui';

import { MAX_SET_SCORE } from '../rules/answer';

export function SetCard({ set }: { set: QuizSetSummary }): ReactElement {
  const { t } = useTranslation('quiz');
  const navigation = useNavigation();
  const isPlayed = set.bestScore !== undefined;

  return (
    <ActionCard
      icon={isPlayed ? 'task-alt' : 'quiz'}
      tone={isPlayed ? 'success' : 'accent'}
      title={set.title}
      description={set.description}
      badge={isPlayed ? t('bestScore', { score: set.bestScore, max: MAX_SET_SCORE }) : undefined}
      onPress={() => navigation.navigate('QuizPlay', { setId: set.id })}
    />
  );
}
