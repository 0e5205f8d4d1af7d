import { usePolledValue } from './usePolledValue';

const TICK_INTERVAL_MS = 250;

export function getRemainingSeconds(deadlineMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
}

/** Counts down by the clock, because timers stop while the app is in the background. */
export function useRemainingSeconds(deadlineMs: number): number {
  return usePolledValue(() => getRemainingSeconds(deadlineMs), TICK_INTERVAL_MS);
}
