import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { joinPages } from '@/src/api';
import type { Appeal, AppealState } from '@/src/api/generated/sdk';
import { useAccountId } from '@/src/hooks/useAccountId';
import { useApiClient } from '@/src/hooks/useApiClient';

import { type AppealPages, getAppealListQueryOptions } from '../api/appealQueries';

export interface AppealList {
  appeals: Appeal[];
  query: UseInfiniteQueryResult<AppealPages>;
}

/** Returns the loaded pages of the account's filed appeals, newest first. */
export function useAppealList(state?: AppealState): AppealList {
  const query = useInfiniteQuery(getAppealListQueryOptions(useApiClient(), useAccountId(), state));
  return { appeals: joinPages(query.data?.pages), query };
}
