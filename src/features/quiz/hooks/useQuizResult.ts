import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { hasProblemCode } from '@/src/api';
import { zQuizAttempt } from '@/src/api/generated/schemas/zod.gen';
import { type QuizAnswer, type QuizResult, submitQuizResult } from '@/src/api/generated/sdk';
import { useSession } from '@/src/hooks/useSession';

import { createScoresKey, createSetKey } from '../api/quizQueries';

/**
 * Submits the answers. A repeat changes nothing on the server, so this is a query: after a failure
 * it runs again on reconnect, and it runs again for the account when a guest signs in.
 */
export function useQuizResult(setId: string, answers: QuizAnswer[]): UseQueryResult<QuizResult> {
  const { user, apiClient } = useSession();
  const queryClient = useQueryClient();
  const scoresKey = createScoresKey(user?.id);

  return useQuery({
    queryKey: ['quizResult', user?.id, setId, answers],
    queryFn: async () => {
      const body = zQuizAttempt.parse({ setId, answers });
      try {
        const { data: result } = await submitQuizResult({ client: apiClient, body });
        void queryClient.invalidateQueries({ queryKey: scoresKey });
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
