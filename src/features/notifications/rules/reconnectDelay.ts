const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

/**
 * Doubles with each failure after the first. `jitter`, from 0 to 1, takes up to half of it off, so
 * that clients do not all reconnect at once after a server restart.
 */
export function getReconnectDelayMs(failureCount: number, jitter: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS) * (1 - jitter / 2);
}
