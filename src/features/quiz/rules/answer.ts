import type { QuizAnswer } from '@/src/api/generated/sdk';

export const QUESTION_DURATION_SEC = 30;

/** Ten right answers, each with the whole time bonus. */
export const MAX_SET_SCORE = 200;

/** A selection after the deadline is a timeout. A clock that was set back earns no extra time. */
export function createAnswer(
  questionId: string,
  selectedIndex: number | null,
  remainingSec: number,
): QuizAnswer {
  return {
    questionId,
    selectedIndex: remainingSec > 0 ? selectedIndex : null,
    remainingSec: Math.min(remainingSec, QUESTION_DURATION_SEC),
  };
}
