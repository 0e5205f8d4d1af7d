import {
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createPrivateKey, hasProblemCode } from '@/src/api';
import { zQuizAttempt } from '@/src/api/generated/schemas/zod.gen';
import {
  getLeaderboard,
  getQuizSet,
  type Leaderboard,
  listQuizSets,
  type QuizAnswer,
  type QuizResult,
  type QuizSet,
  type QuizSetSummary,
  submitQuizResult,
} from '@/src/api/generated/sdk';
import { useApiClient } from '@/src/hooks/useApiClient';
import { useSession } from '@/src/hooks/useSession';

/** Returns the key of a query that differs by account. With no `parts`, it matches all of them. */
export function createScoresKey(accountId: string | undefined, ...parts: string[]): QueryKey {
  const queryKey = ['quizScores', ...parts];
  return accountId ? createPrivateKey(accountId, ...queryKey) : queryKey;
}

function createSetKey(id: string): QueryKey {
  return ['quizSet', id];
}

export function useQuizSets(): UseQueryResult<QuizSetSummary[]> {
  const { user, apiClient: client } = useSession();
  return useQuery({
    queryKey: createScoresKey(user?.id, 'sets'),
    queryFn: async ({ signal }) => (await listQuizSets({ client, signal })).data.items,
  });
}

export function useQuizSet(id: string): UseQueryResult<QuizSet> {
  const client = useApiClient();
  return useQuery({
    queryKey: createSetKey(id),
    queryFn: async ({ signal }) => (await getQuizSet({ client, signal, path: { id } })).data,
  });
}

export function useLeaderboard(): UseQueryResult<Leaderboard> {
  const { user, apiClient: client } = useSession();
  return useQuery({
    queryKey: createScoresKey(user?.id, 'leaderboard'),
    queryFn: async ({ signal }) => (await getLeaderboard({ client, signal })).data,
  });
}

/**
 * Submits the answers. A repeat changes nothing on the server, so this is a query: after a failure
 * it runs again on reconnect, and it runs again for the account when a guest signs in.
 */
export function useQuizResult(setId: string, answers: QuizAnswer[]): UseQueryResult<QuizResult> {
  const { user, apiClient: client } = useSession();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['quizResult', user?.id, setId, answers],
    queryFn: async () => {
      const body = zQuizAttempt.parse({ setId, answers });
      try {
        const { data: result } = await submitQuizResult({ client, body });
        void queryClient.invalidateQueries({ queryKey: createScoresKey(user?.id) });
        return result;
      } catch (error) {
        if (hasProblemCode(error, 'quiz_set_changed')) {
          // A replay starts at once on the cached questions, so they must be the new ones.
          await queryClient.refetchQueries({ queryKey: createSetKey(setId) });
        }
        throw error;
      }
    },
    staleTime: Infinity,
    persister: undefined,
  });
}
