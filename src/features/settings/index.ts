export { SettingsScreen } from './screens/SettingsScreen';
export { settingsScreens } from './screens/settingsScreens';
