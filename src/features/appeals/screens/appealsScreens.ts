import type { ScreenDefinition } from '@/src/types/routes';

import { AppealConfirmationScreen } from './AppealConfirmationScreen';
import { AppealFormScreen } from './AppealFormScreen';
import { MyAppealsScreen } from './MyAppealsScreen';

export const appealsScreens: ScreenDefinition[] = [
  {
    name: 'AppealForm',
    component: AppealFormScreen,
    titleKey: 'appeals:newAppeal',
    requiresSignIn: true,
  },
  {
    name: 'AppealConfirmation',
    component: AppealConfirmationScreen,
    titleKey: 'appeals:confirmation.title',
    requiresSignIn: true,
  },
  {
    name: 'MyAppeals',
    component: MyAppealsScreen,
    titleKey: 'appeals:list.title',
    path: 'my-appeals',
    requiresSignIn: true,
  },
];
