export { OfficeField } from './components/OfficeField';
export { useOffices } from './hooks/useOffices';
export { listRegions, searchOffices, sortOfficesByLevel } from './rules/officeSearch';
