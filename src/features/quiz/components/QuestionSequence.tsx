import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuizAnswer, QuizQuestion } from '@/src/api/generated/sdk';
import { LeaveDialog } from '@/src/components/navigation';

import { QuestionPage } from './QuestionPage';

interface QuestionSequenceProps {
  questions: QuizQuestion[];
  onFinish: (answers: QuizAnswer[]) => void;
}

export function QuestionSequence({ questions, onFinish }: QuestionSequenceProps): ReactElement {
  const { t } = useTranslation('quiz');
  const [answers, setAnswers] = useState<QuizAnswer[]>([]);
  const question = questions[answers.length];

  function addAnswer(answer: QuizAnswer): void {
    const nextAnswers = [...answers, answer];
    if (nextAnswers.length === questions.length) {
      onFinish(nextAnswers);
    } else {
      setAnswers(nextAnswers);
    }
  }

  return (
    <>
      {question && (
        <QuestionPage
          key={question.id}
          question={question}
          questionNumber={answers.length + 1}
          questionCount={questions.length}
          onAnswer={addAnswer}
        />
      )}
      <LeaveDialog
        title={t('play.leaveTitle')}
        message={t('play.leaveMessage')}
        leaveLabel={t('leave')}
      />
    </>
  );
}
