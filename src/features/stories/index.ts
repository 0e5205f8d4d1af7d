export { StoryStrip } from './components/StoryStrip';
export { useStories } from './hooks/useStories';
export { storiesScreens } from './screens/storiesScreens';
