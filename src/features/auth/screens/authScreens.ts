import type { ScreenDefinition } from '@/src/types/routes';

import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';

export const authScreens: ScreenDefinition[] = [
  { name: 'SignIn', component: SignInScreen, titleKey: 'auth:email.title' },
  { name: 'SignInCode', component: SignInCodeScreen, titleKey: 'auth:code.title' },
];
