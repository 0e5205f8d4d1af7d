import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveUrl } from '@/src/api';
import { ViewerFrame, ViewerPlaceholder } from '@/src/features/content';
import { useApiClient } from '@/src/hooks/useApiClient';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import type { ScreenProps } from '@/src/types/routes';

import { SlidePlayer } from '../components/SlidePlayer';
import { useStories } from '../hooks/useStories';
import { useViewedStories } from '../hooks/useViewedStories';
import { createPlaylist } from '../rules/playlist';

export function StoryViewerScreen({ navigation, route }: ScreenProps<'StoryViewer'>): ReactElement {
  const { t } = useTranslation('stories');
  const apiClient = useApiClient();
  const getErrorMessage = useErrorMessage();
  const { data: stories = [], error, isFetching, refetch } = useStories();
  const { markViewed } = useViewedStories();
  // A URL and not an index, which a refetch that brings a new story would shift.
  const [imageUrl, setImageUrl] = useState<string>();

  const playlist = createPlaylist(stories);
  const index = playlist.findIndex(({ story, slide }) =>
    imageUrl ? slide.imageUrl === imageUrl : story.id === route.params.storyId,
  );
  const entry = playlist[index];
  const previousUrl = playlist[index - 1]?.slide.imageUrl;
  const nextUrl = playlist[index + 1]?.slide.imageUrl;

  if (!entry) {
    const errorMessage = error ? getErrorMessage(error) : t('unpublished');
    return (
      <ViewerPlaceholder errorMessage={isFetching ? undefined : errorMessage} onRetry={refetch} />
    );
  }

  function handleLoad(storyId: string): void {
    markViewed(storyId);
    if (nextUrl) {
      void Image.prefetch(resolveUrl(apiClient, nextUrl));
    }
  }

  return (
    <ViewerFrame>
      <SlidePlayer
        entry={entry}
        onLoad={() => handleLoad(entry.story.id)}
        onPrevious={() => setImageUrl(previousUrl ?? imageUrl)}
        onNext={() => (nextUrl ? setImageUrl(nextUrl) : navigation.goBack())}
        onClose={navigation.goBack}
      />
    </ViewerFrame>
  );
}
