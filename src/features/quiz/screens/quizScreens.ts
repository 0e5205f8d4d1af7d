import type { ScreenDefinition } from '@/src/types/routes';

import { LeaderboardScreen } from './LeaderboardScreen';
import { QuizPlayScreen } from './QuizPlayScreen';
import { QuizResultScreen } from './QuizResultScreen';

export const quizScreens: ScreenDefinition[] = [
  {
    name: 'QuizPlay',
    component: QuizPlayScreen,
    titleKey: 'navigation:sections.Quiz.title',
    path: 'quiz/sets/:setId',
  },
  { name: 'QuizResult', component: QuizResultScreen, titleKey: 'quiz:result.title' },
  {
    name: 'Leaderboard',
    component: LeaderboardScreen,
    titleKey: 'quiz:leaderboard.title',
    path: 'quiz/leaderboard',
  },
];
