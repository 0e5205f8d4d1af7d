import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { markNotificationsRead, type NotificationSelection } from '@/src/api/generated/sdk';
import { useSession } from '@/src/hooks/useSession';

import { createNotificationsKey } from '../api/notificationQueries';

export function useMarkRead(): UseMutationResult<unknown, Error, NotificationSelection> {
  const { user, apiClient } = useSession();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body: NotificationSelection) => markNotificationsRead({ client: apiClient, body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: createNotificationsKey(user?.id) }),
  });
}
