import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** A hint for banners. It can be wrong, so never skip a request because of it. */
export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
