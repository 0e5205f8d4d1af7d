import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createSubscription, deleteSubscription } from '@/src/api/generated/sdk';
import { useToast } from '@/src/components/ui';
import { useApiClient } from '@/src/hooks/useApiClient';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { useSession } from '@/src/hooks/useSession';

import { createSubscriptionsKey } from '../api/subscriptionQueries';

/** Each mutation takes a tax ID, and reports its result in a toast. */
interface SubscriptionChange {
  creation: UseMutationResult<unknown, Error, string>;
  deletion: UseMutationResult<unknown, Error, string>;
}

export function useSubscriptionChange(): SubscriptionChange {
  const { t } = useTranslation(['inspections', 'common']);
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const queryKey = createSubscriptionsKey(useSession().user?.id);
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const onError = (error: Error): void => showToast(getErrorMessage(error));

  const creation = useMutation({
    mutationFn: (taxId: string) => createSubscription({ client: apiClient, path: { taxId } }),
    onSuccess: async (_, taxId) => {
      await queryClient.invalidateQueries({ queryKey });
      showToast(t('subscriptions.subscribed', { taxId }));
    },
    onError,
  });

  const deletion = useMutation({
    mutationFn: (taxId: string) => deleteSubscription({ client: apiClient, path: { taxId } }),
    onSuccess: async (_, taxId) => {
      await queryClient.invalidateQueries({ queryKey });
      showToast(t('subscriptions.unsubscribed', { taxId }), {
        label: t('common:undo'),
        onPress: () => creation.mutate(taxId),
      });
    },
    onError,
  });

  return { creation, deletion };
}
