import { type ReactElement, useLayoutEffect } from 'react';

import { ScrollScreen } from '@/src/components/layout';
import { QueryContent } from '@/src/components/query';
import { ContentStatusBanner } from '@/src/features/favorites';
import type { ScreenProps } from '@/src/types/routes';

import { GalleryDownloadStatus } from '../components/GalleryDownloadStatus';
import { NewsActions } from '../components/NewsActions';
import { NewsArticle } from '../components/NewsArticle';
import { ArticleSkeleton } from '../components/NewsSkeletons';
import { useGalleryDownload } from '../hooks/useGalleryDownload';
import { useNewsItem } from '../hooks/useNewsItem';

export function NewsDetailScreen({ navigation, route }: ScreenProps<'NewsDetail'>): ReactElement {
  const query = useNewsItem(route.params.newsId);
  const gallery = useGalleryDownload();
  const { data, dataUpdatedAt } = query;
  const { saveMedia } = gallery;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        data && <NewsActions item={data} fetchedAtMs={dataUpdatedAt} onDownload={saveMedia} />,
    });
  }, [navigation, data, dataUpdatedAt, saveMedia]);

  return (
    <>
      <ScrollScreen onRefresh={query.refetch}>
        <ContentStatusBanner query={query} />
        <QueryContent query={query} skeleton={<ArticleSkeleton />}>
          {(item) => <NewsArticle item={item} />}
        </QueryContent>
      </ScrollScreen>
      <GalleryDownloadStatus gallery={gallery} />
    </>
  );
}
