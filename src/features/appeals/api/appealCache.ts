import type { QueryClient } from '@tanstack/react-query';

import { type ApiClient, joinPages } from '@/src/api';
import type { Appeal } from '@/src/api/generated/sdk';

import {
  createAppealKey,
  createAppealListKey,
  createAppealListsKey,
  getAppealListQueryOptions,
} from './appealQueries';
import type { AppealPages } from './appealQueries';

function prependAppeal(data: AppealPages, appeal: Appeal): AppealPages {
  const pages = data.pages.map((page, index) =>
    index === 0 ? { ...page, items: [appeal, ...page.items] } : page,
  );
  return { ...data, pages };
}

/** Loads the stored list into memory when no screen has, so that `cacheFiledAppeal` can extend it. */
export function restoreAppealList(
  queryClient: QueryClient,
  apiClient: ApiClient,
  accountId: string,
): Promise<void> {
  return queryClient.prefetchInfiniteQuery({
    ...getAppealListQueryOptions(apiClient, accountId),
    staleTime: 'static',
  });
}

/** Shows a newly filed appeal at once, even if the network is lost before the lists reload. */
export async function cacheFiledAppeal(queryClient: QueryClient, appeal: Appeal): Promise<void> {
  const accountId = appeal.userId;
  const listFilter = { queryKey: createAppealListsKey(accountId) };
  // A list that is loading now may have been read before the appeal was stored.
  await queryClient.cancelQueries(listFilter);
  queryClient.setQueryData(createAppealKey(accountId, appeal.id), appeal);
  for (const listKey of [createAppealListKey(accountId), createAppealListKey(accountId, 'open')]) {
    queryClient.setQueryData<AppealPages>(listKey, (data) => data && prependAppeal(data, appeal));
  }
  void queryClient.invalidateQueries(listFilter);
}

/** Finds an appeal in the most recently loaded list that holds it. */
export function findListedAppeal(
  queryClient: QueryClient,
  accountId: string,
  appealId: string,
): { appeal: Appeal; updatedAtMs: number } | undefined {
  return queryClient
    .getQueriesData<AppealPages>({ queryKey: createAppealListsKey(accountId) })
    .flatMap(([queryKey, data]) => {
      const appeal = joinPages(data?.pages).find(({ id }) => id === appealId);
      const updatedAtMs = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return appeal ? { appeal, updatedAtMs } : [];
    })
    .sort((left, right) => right.updatedAtMs - left.updatedAtMs)[0];
}
