import type { ReactElement } from 'react';

import { ViewerPlaceholder } from '@/src/features/content';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import type { ScreenProps } from '@/src/types/routes';

import { MediaPager } from '../components/viewer/MediaPager';
import { useNewsItem } from '../hooks/useNewsItem';

export function MediaViewerScreen({ route }: ScreenProps<'MediaViewer'>): ReactElement {
  const { newsId, mediaId } = route.params;
  const { data: item, error, refetch } = useNewsItem(newsId);
  const getErrorMessage = useErrorMessage();

  if (!item) {
    const errorMessage = error ? getErrorMessage(error) : undefined;
    return <ViewerPlaceholder errorMessage={errorMessage} onRetry={refetch} />;
  }
  const mediaIndex = item.media.findIndex(({ id }) => id === mediaId);
  // The key resets the pager's index when an editor has removed a photo.
  return <MediaPager key={item.media.length} item={item} initialIndex={Math.max(0, mediaIndex)} />;
}
