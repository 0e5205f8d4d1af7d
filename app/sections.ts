import { AppealsHubScreen } from '@/src/features/appeals';
import { LibraryScreen, SamplesScreen } from '@/src/features/documents';
import { FavoritesScreen } from '@/src/features/favorites';
import { RegisterSearchScreen } from '@/src/features/inspections';
import { NewsFeedScreen } from '@/src/features/news';
import { ContactsScreen } from '@/src/features/offices';
import { QuizSetsScreen } from '@/src/features/quiz';
import { SettingsScreen } from '@/src/features/settings';
import type { SectionDefinition } from '@/src/types/sections';

/** Yields the tabs, the deep links and, in this order, the rows of More. */
export const SECTIONS: readonly SectionDefinition[] = [
  { name: 'News', icon: 'newspaper', path: 'news', component: NewsFeedScreen },
  { name: 'Appeals', icon: 'forum', path: 'appeals', component: AppealsHubScreen },
  { name: 'Contacts', icon: 'place', path: 'contacts', component: ContactsScreen },
  { name: 'Register', icon: 'fact-check', path: 'register', component: RegisterSearchScreen },
  { name: 'Library', icon: 'menu-book', path: 'library', component: LibraryScreen },
  { name: 'Samples', icon: 'description', path: 'samples', component: SamplesScreen },
  { name: 'Favorites', icon: 'star', path: 'favorites', component: FavoritesScreen },
  { name: 'Quiz', icon: 'quiz', path: 'quiz', component: QuizSetsScreen },
  { name: 'Settings', icon: 'settings', path: 'settings', component: SettingsScreen },
];
