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

  async function reloadFirstPage(): Promise<void> {
    // A prefetch would otherwise join a pending request for a later page.
    await queryClient.cancelQueries({ queryKey: feedOptions.queryKey, exact: true });
    await queryClient.prefetchInfiniteQuery({ ...feedOptions, pages: 1 });
  }

  return {
    feed,
    regions: regions.data ?? [],
    refreshFeed: () => Promise.all([reloadFirstPage(), regions.refetch(), stories.refetch()]),
  };
}
