import { AppealsHubScreen } from '@/src/features/appeals';
import { RegisterSearchScreen } from '@/src/features/inspections';
import { QuizSetsScreen } from '@/src/features/quiz';
import { SettingsScreen } from '@/src/features/settings';
import type { SectionDefinition } from '@/src/types/sections';

/** Yields the tabs, the deep links and, in this order, the rows of More. */
export const SECTIONS: readonly SectionDefinition[] = [
  { name: 'Appeals', icon: 'forum', path: 'appeals', component: AppealsHubScreen },
  { name: 'Register', icon: 'fact-check', path: 'register', component: RegisterSearchScreen },
  { name: 'Quiz', icon: 'quiz', path: 'quiz', component: QuizSetsScreen },
  { name: 'Settings', icon: 'settings', path: 'settings', component: SettingsScreen },
];
