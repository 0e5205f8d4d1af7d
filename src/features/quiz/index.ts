export { DisplayNameRow } from './components/DisplayNameRow';
export { QuizSetsScreen } from './screens/QuizSetsScreen';
export { quizScreens } from './screens/quizScreens';
