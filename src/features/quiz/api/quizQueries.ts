import type { QueryKey, UseQueryOptions } from '@tanstack/react-query';

import { type ApiClient, createPrivateKey } from '@/src/api';
import {
  getLeaderboard,
  getQuizSet,
  type Leaderboard,
  listQuizSets,
  type QuizSet,
  type QuizSetSummary,
} from '@/src/api/generated/sdk';

/** Returns the key of a query that differs by account. With no `parts`, it matches all of them. */
export function createScoresKey(accountId: string | undefined, ...parts: string[]): QueryKey {
  return createPrivateKey(accountId, 'quizScores', ...parts);
}

export function createSetKey(setId: string): QueryKey {
  return ['quizSet', setId];
}

export function getSetsQueryOptions(
  apiClient: ApiClient,
  accountId: string | undefined,
): UseQueryOptions<QuizSetSummary[]> {
  return {
    queryKey: createScoresKey(accountId, 'sets'),
    queryFn: async ({ signal }) => (await listQuizSets({ client: apiClient, signal })).data.items,
  };
}

export function getSetQueryOptions(apiClient: ApiClient, setId: string): UseQueryOptions<QuizSet> {
  return {
    queryKey: createSetKey(setId),
    queryFn: async ({ signal }) =>
      (await getQuizSet({ client: apiClient, path: { id: setId }, signal })).data,
  };
}

export function getLeaderboardQueryOptions(
  apiClient: ApiClient,
  accountId: string | undefined,
): UseQueryOptions<Leaderboard> {
  return {
    queryKey: createScoresKey(accountId, 'leaderboard'),
    queryFn: async ({ signal }) => (await getLeaderboard({ client: apiClient, signal })).data,
  };
}
