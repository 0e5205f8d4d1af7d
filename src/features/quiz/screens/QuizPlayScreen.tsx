import { type ReactElement, useState } from 'react';

import { hasProblemCode } from '@/src/api';
import type { QuizSet } from '@/src/api/generated/sdk';
import { ScrollScreen } from '@/src/components/layout';
import { QueryContent, StaleDataBanner } from '@/src/components/query';
import { SkeletonCards } from '@/src/components/ui';
import type { ScreenProps } from '@/src/types/routes';

import { QuestionSequence } from '../components/QuestionSequence';
import { SetIntroduction } from '../components/SetIntroduction';
import { SetUnavailableNotice } from '../components/SetUnavailableNotice';
import { useQuizSet } from '../hooks/useQuizSet';

export function QuizPlayScreen({ navigation, route }: ScreenProps<'QuizPlay'>): ReactElement {
  const setQuery = useQuizSet(route.params.setId);
  // A copy, so that a refetch cannot change the questions during the attempt.
  const [startedSet, setStartedSet] = useState<QuizSet>();

  if (startedSet) {
    return (
      <QuestionSequence
        questions={startedSet.questions}
        onFinish={(answers) => navigation.replace('QuizResult', { set: startedSet, answers })}
      />
    );
  }
  if (hasProblemCode(setQuery.error, 'not_found')) {
    return (
      <ScrollScreen>
        <SetUnavailableNotice />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      <StaleDataBanner query={setQuery} />
      <QueryContent query={setQuery} skeleton={<SkeletonCards count={2} />}>
        {(set) => <SetIntroduction set={set} onStart={() => setStartedSet(set)} />}
      </QueryContent>
    </ScrollScreen>
  );
}
