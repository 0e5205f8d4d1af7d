import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/src/hooks/useServices';
import type { PermissionStatus } from '@/src/services';

interface NotificationPermission {
  /** Read again on each return to the app, which may be from the system settings. */
  status: PermissionStatus | undefined;
  requestPermission: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const { push } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => push.getPermissionStatus(),
    persister: undefined,
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => push.register(),
    onSettled: () => refetch(),
  });

  return { status, requestPermission };
}
