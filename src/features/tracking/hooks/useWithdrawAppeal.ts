import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasProblemCode } from '@/src/api';
import { type Appeal, withdrawAppeal } from '@/src/api/generated/sdk';
import { useToast } from '@/src/components/ui';
import { createAppealKey, createAppealsKey } from '@/src/features/appeals';
import { useApiClient } from '@/src/hooks/useApiClient';

export function useWithdrawAppeal({ id, userId }: Appeal): UseMutationResult<Appeal, Error, void> {
  const { t } = useTranslation(['tracking', 'problems']);
  const apiClient = useApiClient();
  const showToast = useToast();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async () => (await withdrawAppeal({ client: apiClient, path: { id } })).data,
    onSuccess: (appeal) => {
      queryClient.setQueryData(createAppealKey(userId, id), appeal);
      showToast(t('withdrawal.done'));
    },
    onError: (error) => {
      // An officer closed the appeal first, so the refetch removes the dialog and its error.
      if (hasProblemCode(error, 'appeal_closed')) {
        showToast(t('problems:appeal_closed'));
      }
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: createAppealsKey(userId) }),
  });
}
