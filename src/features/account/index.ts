export { AccountSync } from './components/AccountSync';
export { accountScreens } from './screens/accountScreens';
