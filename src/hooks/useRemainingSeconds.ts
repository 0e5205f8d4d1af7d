import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(listener: () => void): () => void {
  const intervalId = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

export function getRemainingSeconds(deadlineMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
}

/** Counts down by the clock, because timers stop while the app is in the background. */
export function useRemainingSeconds(deadlineMs: number): number {
  return useSyncExternalStore(subscribeToTicks, () => getRemainingSeconds(deadlineMs));
}
