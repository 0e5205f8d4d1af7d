import { VIEWER_SCREEN_OPTIONS } from '@/src/features/content';
import type { ScreenDefinition } from '@/src/types/routes';

import { MediaViewerScreen } from './MediaViewerScreen';
import { NewsDetailScreen } from './NewsDetailScreen';

export const newsScreens: ScreenDefinition[] = [
  {
    name: 'NewsDetail',
    component: NewsDetailScreen,
    titleKey: 'news:detail.title',
    path: 'news/:newsId',
  },
  {
    name: 'MediaViewer',
    component: MediaViewerScreen,
    titleKey: 'news:gallery.title',
    path: 'news/:newsId/media/:mediaId',
    options: VIEWER_SCREEN_OPTIONS,
  },
];
