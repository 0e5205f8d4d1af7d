import type { QuizAnswer, QuizSet } from '@/src/api/generated/sdk';

export type QuizRoutes = {
  QuizPlay: { setId: string };
  /** `answers` has one entry for each question of `set`, in the same order. */
  QuizResult: { set: QuizSet; answers: QuizAnswer[] };
  Leaderboard: undefined;
};
