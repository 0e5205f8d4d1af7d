export { useSubscriptions } from './hooks/useSubscriptions';
export { inspectionsScreens } from './screens/inspectionsScreens';
export { RegisterSearchScreen } from './screens/RegisterSearchScreen';
