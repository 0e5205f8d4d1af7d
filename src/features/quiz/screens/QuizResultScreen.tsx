import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/src/components/layout';
import { Button, SectionTitle } from '@/src/components/ui';
import { useGuardedNavigate } from '@/src/hooks/useGuardedNavigate';
import { useSession } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/types/routes';

import { ReviewCard } from '../components/ReviewCard';
import { ScoreCard } from '../components/ScoreCard';
import { SubmissionStatus } from '../components/SubmissionStatus';
import { useQuizResult } from '../hooks/useQuizResult';

export function QuizResultScreen({ navigation, route }: ScreenProps<'QuizResult'>): ReactElement {
  const { t } = useTranslation('quiz');
  const { set, answers } = route.params;
  const { user } = useSession();
  const navigate = useGuardedNavigate();
  const resultQuery = useQuizResult(set.id, answers);
  const result = resultQuery.data;

  function replaySet(): void {
    navigation.replace('QuizPlay', { setId: set.id });
  }

  if (!result) {
    return (
      <ScrollScreen>
        <SubmissionStatus query={resultQuery} onReplay={replaySet} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      <ScoreCard setTitle={set.title} result={result} />
      {user ? (
        <Button
          label={t('result.openLeaderboard')}
          onPress={() => navigation.navigate('Leaderboard')}
        />
      ) : (
        // As the destination, the answers survive the OS closing the app while the mail is read.
        <Button label={t('result.signIn')} onPress={() => navigate('QuizResult', route.params)} />
      )}
      <Button variant="secondary" icon="replay" label={t('result.replay')} onPress={replaySet} />
      <SectionTitle title={t('review.title')} />
      {result.review.map((review, index) => {
        const question = set.questions[index];
        return (
          question && (
            <ReviewCard
              key={question.id}
              questionNumber={index + 1}
              question={question}
              selectedIndex={answers[index]?.selectedIndex ?? null}
              review={review}
            />
          )
        );
      })}
    </ScrollScreen>
  );
}
