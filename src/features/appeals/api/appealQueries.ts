import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryOptions,
  UseQueryOptions,
} from '@tanstack/react-query';

import { createPrivateKey, PAGE_NUMBER_OPTIONS } from '@/src/api';
import type { ApiClient } from '@/src/api';
import { getAppeal, listAppeals } from '@/src/api/generated/sdk';
import type { Appeal, AppealPage, AppealState } from '@/src/api/generated/sdk';

export type AppealPages = InfiniteData<AppealPage, number>;

/** The prefix of every query on an account's appeals. */
export function createAppealsKey(accountId: string): QueryKey {
  return createPrivateKey(accountId, 'appeals');
}

export function createAppealListsKey(accountId: string): QueryKey {
  return [...createAppealsKey(accountId), 'list'];
}

export function createAppealListKey(accountId: string, state?: AppealState): QueryKey {
  return [...createAppealListsKey(accountId), state ?? 'all'];
}

export function createAppealKey(accountId: string, appealId: string): QueryKey {
  return [...createAppealsKey(accountId), 'detail', appealId];
}

export function getAppealListQueryOptions(
  apiClient: ApiClient,
  accountId: string,
  state?: AppealState,
): UseInfiniteQueryOptions<AppealPage, Error, AppealPages, QueryKey, number> {
  return {
    queryKey: createAppealListKey(accountId, state),
    queryFn: async ({ pageParam: page, signal }) =>
      (await listAppeals({ client: apiClient, query: { page, state }, signal })).data,
    ...PAGE_NUMBER_OPTIONS,
  };
}

export function getAppealQueryOptions(
  apiClient: ApiClient,
  accountId: string,
  appealId: string,
): UseQueryOptions<Appeal> {
  return {
    queryKey: createAppealKey(accountId, appealId),
    queryFn: async ({ signal }) =>
      (await getAppeal({ client: apiClient, path: { id: appealId }, signal })).data,
  };
}
