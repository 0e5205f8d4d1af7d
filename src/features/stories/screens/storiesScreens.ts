import { VIEWER_SCREEN_OPTIONS } from '@/src/features/content';
import type { ScreenDefinition } from '@/src/types/routes';

import { StoryViewerScreen } from './StoryViewerScreen';

export const storiesScreens: ScreenDefinition[] = [
  {
    name: 'StoryViewer',
    component: StoryViewerScreen,
    titleKey: 'stories:title',
    path: 'stories/:storyId',
    options: VIEWER_SCREEN_OPTIONS,
  },
];
