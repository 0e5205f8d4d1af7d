import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 5000;

function subscribeToTicks(listener: () => void): () => void {
  const intervalId = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/**
 * Returns the start of the current minute. React Compiler memoizes a call by its arguments, so a
 * rule that read the clock itself would keep its first result for as long as its screen is mounted.
 */
export function useCurrentMinuteMs(): number {
  return useSyncExternalStore(subscribeToTicks, () => dayjs().startOf('minute').valueOf());
}
