import type { ScreenDefinition } from '@/src/types/routes';

import { AppealAdditionScreen } from './AppealAdditionScreen';
import { AppealDetailScreen } from './AppealDetailScreen';

export const trackingScreens: ScreenDefinition[] = [
  {
    name: 'AppealDetail',
    component: AppealDetailScreen,
    titleKey: 'tracking:title',
    path: 'my-appeals/:appealId',
    requiresSignIn: true,
  },
  {
    name: 'AppealAddition',
    component: AppealAdditionScreen,
    titleKey: 'tracking:addition.title',
    requiresSignIn: true,
  },
];
