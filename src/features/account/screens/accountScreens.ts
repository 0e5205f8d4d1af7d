import type { ScreenDefinition } from '@/src/types/routes';

import { AccountScreen } from './AccountScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

export const accountScreens: ScreenDefinition[] = [
  {
    name: 'Account',
    component: AccountScreen,
    titleKey: 'account:title',
    path: 'account',
    requiresSignIn: true,
  },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    titleKey: 'account:deletion.title',
    requiresSignIn: true,
  },
];
