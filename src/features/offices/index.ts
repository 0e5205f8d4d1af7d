export { OfficeContacts } from './components/OfficeContacts';
export { OfficeField } from './components/OfficeField';
export { RouteButton } from './components/RouteButton';
export { useOffices } from './hooks/useOffices';
export { ContactsScreen } from './screens/ContactsScreen';
export { officesScreens } from './screens/officesScreens';
