import dayjs from 'dayjs';

import { usePolledValue } from './usePolledValue';

const TICK_INTERVAL_MS = 5000;

/**
 * Returns the start of the current minute. React Compiler memoizes a call by its arguments, so a
 * rule that read the clock itself would keep its first result for as long as its screen is mounted.
 */
export function useCurrentMinuteMs(): number {
  return usePolledValue(() => dayjs().startOf('minute').valueOf(), TICK_INTERVAL_MS);
}
