import type { ScreenDefinition } from '@/src/types/routes';

import { AccountScreen } from './screens/AccountScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';

export { AccountSync } from './components/AccountSync';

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
