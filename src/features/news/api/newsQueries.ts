import {
  type InfiniteData,
  type QueryKey,
  replaceEqualDeep,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';

import type { ApiClient } from '@/src/api';
import { listNews, listNewsRegions, type NewsPage } from '@/src/api/generated/sdk';

const PAGE_SIZE = 20;
const MAX_RESTORED_PAGE_COUNT = 3;

type Cursor = string | null;

export type NewsPages = InfiniteData<NewsPage, Cursor>;

/** A refetch requests every loaded page, so one long scroll must not slow each later launch. */
function limitRestoredPages({ pages, pageParams }: NewsPages): NewsPages {
  return {
    pages: pages.slice(0, MAX_RESTORED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_RESTORED_PAGE_COUNT),
  };
}

/** Pages by cursor, so an item that is published during scrolling shifts no page. */
export function getFeedQueryOptions(
  apiClient: ApiClient,
  region: string | undefined,
): UseInfiniteQueryOptions<NewsPage, Error, NewsPages, QueryKey, Cursor> {
  return {
    queryKey: ['news', 'feed', { region }],
    queryFn: async ({ pageParam, signal }) => {
      const query = { size: PAGE_SIZE, region, cursor: pageParam ?? undefined };
      return (await listNews({ client: apiClient, query, signal })).data;
    },
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    structuralSharing: (previous, next) =>
      previous ? replaceEqualDeep(previous, next) : limitRestoredPages(next as NewsPages),
  };
}

export function getRegionsQueryOptions(apiClient: ApiClient): UseQueryOptions<string[]> {
  return {
    queryKey: ['news', 'regions'],
    queryFn: async ({ signal }) =>
      (await listNewsRegions({ client: apiClient, signal })).data.items,
  };
}
