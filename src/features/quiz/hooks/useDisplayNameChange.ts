import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { updateCurrentUser } from '@/src/api/generated/sdk';
import { useSession } from '@/src/hooks/useSession';

import { createScoresKey } from '../api/quizQueries';

export function useDisplayNameChange(): UseMutationResult<void, Error, string> {
  const { apiClient, updateUser } = useSession();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (displayName) => {
      const { data: user } = await updateCurrentUser({ client: apiClient, body: { displayName } });
      await updateUser(user);
      await queryClient.invalidateQueries({ queryKey: createScoresKey(user.id) });
    },
  });
}
