export { PendingSignInHandler } from './components/PendingSignInHandler';
export { SessionEndHandler } from './components/SessionEndHandler';
export { authScreens } from './screens/authScreens';
