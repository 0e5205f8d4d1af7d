export { QuizSetsScreen } from './screens/QuizSetsScreen';
export { quizScreens } from './screens/quizScreens';
