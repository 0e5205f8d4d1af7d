import type { ScreenDefinition } from '@/src/types/routes';

import { SignInCodeScreen } from './screens/SignInCodeScreen';
import { SignInScreen } from './screens/SignInScreen';

export { PendingSignInHandler } from './components/PendingSignInHandler';
export { SessionEndHandler } from './components/SessionEndHandler';

export const authScreens: ScreenDefinition[] = [
  { name: 'SignIn', component: SignInScreen, titleKey: 'auth:email.title' },
  { name: 'SignInCode', component: SignInCodeScreen, titleKey: 'auth:code.title' },
];
