import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';
import type { Coordinates } from '@/src/services';

export interface NearMe {
  /** False while the permission is unknown or denied. */
  isAvailable: boolean;
  isLocating: boolean;
  /** Held in memory only: it is never stored or sent. */
  position: Coordinates | null;
  toggleSorting: () => void;
}

export function useNearMe(): NearMe {
  const { t } = useTranslation('offices');
  const { location } = useServices();
  const showToast = useToast();
  // A query reloads on return to the foreground, after a visit to the system settings.
  const permissionQuery = useQuery({
    queryKey: ['locationPermission'],
    queryFn: () => location.getPermissionStatus(),
    persister: undefined,
  });
  const lookup = useMutation({
    mutationFn: () => location.getPosition(),
    async onSettled(result) {
      if (result?.status !== 'found') {
        showToast(t(result?.status === 'denied' ? 'nearMe.denied' : 'nearMe.unavailable'));
      }
      await permissionQuery.refetch();
    },
  });
  const isAvailable = permissionQuery.isSuccess && permissionQuery.data !== 'denied';
  const position = isAvailable && lookup.data?.status === 'found' ? lookup.data.coordinates : null;

  return {
    isAvailable,
    isLocating: lookup.isPending,
    position,
    toggleSorting: () => (position || lookup.isPending ? lookup.reset() : lookup.mutate()),
  };
}
