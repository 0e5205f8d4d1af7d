import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useStories } from '@/src/features/stories';
import { useApiClient } from '@/src/hooks/useApiClient';

import { getFeedQueryOptions, getRegionsQueryOptions, type NewsPages } from '../api/newsQueries';

interface NewsFeed {
  feed: UseInfiniteQueryResult<NewsPages>;
  regions: string[];
  /** Reloads the stories and starts the feed again from its first page. */
  refreshFeed: () => Promise<unknown>;
}

export function useNewsFeed(region: string | undefined): NewsFeed {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const feedOptions = getFeedQueryOptions(apiClient, region);
  const feed = useInfiniteQuery(feedOptions);
  const regions = useQuery(getRegionsQueryOptions(apiClient));
  const stories = useStories();

  return {
    feed,
    regions: regions.data ?? [],
    refreshFeed: () =>
      Promise.all([
        queryClient.prefetchInfiniteQuery({ ...feedOptions, pages: 1 }),
        regions.refetch(),
        stories.refetch(),
      ]),
  };
}
