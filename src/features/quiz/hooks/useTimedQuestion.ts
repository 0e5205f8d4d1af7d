import { useEffect, useEffectEvent, useState } from 'react';

import type { QuizAnswer } from '@/src/api/generated/sdk';
import { getRemainingSeconds, useRemainingSeconds } from '@/src/hooks/useRemainingSeconds';

import { createAnswer, QUESTION_DURATION_SEC } from '../rules/answer';

/** The answer stays on screen for this long, so that a double tap cannot answer the next question. */
const ANSWER_DISPLAY_MS = 500;

interface TimedQuestion {
  remainingSec: number;
  /** Undefined while the question is open, and null once its time has run out. */
  selectedIndex: number | null | undefined;
  selectOption: (index: number) => void;
}

/**
 * Starts the question's time on mount, and calls `onAnswer` once, after a selection or a timeout.
 * The call waits for `isVisible`, so an attempt never advances behind another screen.
 */
export function useTimedQuestion(
  questionId: string,
  isVisible: boolean,
  onAnswer: (answer: QuizAnswer) => void,
): TimedQuestion {
  const [deadlineMs] = useState(() => Date.now() + QUESTION_DURATION_SEC * 1000);
  const [answer, setAnswer] = useState<QuizAnswer>();
  const remainingSec = Math.min(useRemainingSeconds(deadlineMs), QUESTION_DURATION_SEC);
  const reportAnswer = useEffectEvent(onAnswer);

  if (remainingSec === 0 && !answer) {
    setAnswer(createAnswer(questionId, null, 0));
  }

  useEffect(() => {
    if (!answer || !isVisible) {
      return;
    }
    const timeoutId = setTimeout(() => reportAnswer(answer), ANSWER_DISPLAY_MS);
    return () => clearTimeout(timeoutId);
  }, [answer, isVisible]);

  function selectOption(index: number): void {
    const selectedAnswer = createAnswer(questionId, index, getRemainingSeconds(deadlineMs));
    setAnswer((firstAnswer) => firstAnswer ?? selectedAnswer);
  }

  return {
    remainingSec: answer?.remainingSec ?? remainingSec,
    selectedIndex: answer?.selectedIndex,
    selectOption,
  };
}
