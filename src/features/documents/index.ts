export { LibraryScreen, SamplesScreen } from './screens/CollectionScreens';
export { documentsScreens } from './screens/documentsScreens';
