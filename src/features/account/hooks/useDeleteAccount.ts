import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteAccount } from '@/src/api/generated/sdk';
import { useSession } from '@/src/hooks/useSession';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { apiClient, endSession } = useSession();

  return useMutation({
    mutationFn: async () => {
      await deleteAccount({ client: apiClient });
      await endSession('accountDeleted');
    },
  });
}
