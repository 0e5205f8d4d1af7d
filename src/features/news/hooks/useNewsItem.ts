import { getNewsItem, type NewsItem } from '@/src/api/generated/sdk';
import { isNewsItem } from '@/src/features/content';
import { type ContentQuery, useContentQuery } from '@/src/features/favorites';
import { useApiClient } from '@/src/hooks/useApiClient';

export function useNewsItem(newsId: string): ContentQuery<NewsItem> {
  const apiClient = useApiClient();
  return useContentQuery(newsId, isNewsItem, (signal) =>
    getNewsItem({ client: apiClient, path: { id: newsId }, signal }),
  );
}
