export { NewsFeedScreen } from './screens/NewsFeedScreen';
export { newsScreens } from './screens/newsScreens';
