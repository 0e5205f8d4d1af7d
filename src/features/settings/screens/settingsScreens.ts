import type { ScreenDefinition } from '@/src/types/routes';

import { AboutScreen } from './AboutScreen';
import { TabEditorScreen } from './TabEditorScreen';

export const settingsScreens: ScreenDefinition[] = [
  {
    name: 'TabEditor',
    component: TabEditorScreen,
    titleKey: 'settings:tabs.title',
    path: 'settings/tabs',
  },
  { name: 'About', component: AboutScreen, titleKey: 'settings:about.title', path: 'about' },
];
