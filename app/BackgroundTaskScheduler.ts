import { useEffect } from 'react';

import { useServices } from '@/src/hooks/useServices';
import { useSession } from '@/src/hooks/useSession';

/** Keeps the periodic task scheduled while someone is signed in. */
export function BackgroundTaskScheduler(): null {
  const { backgroundWork } = useServices();
  const isSignedIn = useSession().user !== null;

  useEffect(() => {
    void (isSignedIn ? backgroundWork.scheduleTask() : backgroundWork.cancelTask());
  }, [backgroundWork, isSignedIn]);

  return null;
}
