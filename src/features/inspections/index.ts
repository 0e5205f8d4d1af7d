export { inspectionsScreens } from './screens/inspectionsScreens';
export { RegisterSearchScreen } from './screens/RegisterSearchScreen';
