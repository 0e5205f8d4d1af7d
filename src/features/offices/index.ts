export { OfficeContacts } from './components/OfficeContacts';
export { OfficeField } from './components/OfficeField';
export { RouteButton } from './components/RouteButton';
export { useOffices } from './hooks/useOffices';
export { listRegions, searchOffices, sortOfficesByLevel } from './rules/officeSearch';
export { ContactsScreen } from './screens/ContactsScreen';
export { officesScreens } from './screens/officesScreens';
