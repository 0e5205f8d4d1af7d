import { accountScreens } from '@/src/features/account';
import { appealsScreens } from '@/src/features/appeals';
import { appointmentsScreens } from '@/src/features/appointments';
import { authScreens } from '@/src/features/auth';
import { documentsScreens } from '@/src/features/documents';
import { inspectionsScreens } from '@/src/features/inspections';
import { newsScreens } from '@/src/features/news';
import { notificationsScreens } from '@/src/features/notifications';
import { officesScreens } from '@/src/features/offices';
import { quizScreens } from '@/src/features/quiz';
import { settingsScreens } from '@/src/features/settings';
import { storiesScreens } from '@/src/features/stories';
import { trackingScreens } from '@/src/features/tracking';
import type { ScreenDefinition } from '@/src/types/routes';

import { SECTIONS } from './sections';
import { TabNavigator } from './TabNavigator';

const tabsScreen: ScreenDefinition = {
  name: 'Tabs',
  component: TabNavigator,
  titleKey: 'common:appName',
  options: { headerShown: false },
};

const sectionScreens = SECTIONS.map(({ name, component, path }): ScreenDefinition => ({
  name,
  component,
  path,
  titleKey: `navigation:sections.${name}.title`,
}));

/** The screens of the root stack. */
// prettier-ignore
export const SCREENS: readonly ScreenDefinition[] = [
  tabsScreen,
  ...sectionScreens,
  ...appealsScreens,
  ...appointmentsScreens,
  ...trackingScreens,
  ...notificationsScreens,
  ...authScreens,
  ...documentsScreens,
  ...inspectionsScreens,
  ...officesScreens,
  ...quizScreens,
  ...newsScreens,
  ...settingsScreens,
  ...storiesScreens,
  ...accountScreens,
];
