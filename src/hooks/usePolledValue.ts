import { useCallback, useSyncExternalStore } from 'react';

/** Calls `getValue` every `intervalMs`, and renders again only when its result changes. */
export function usePolledValue(getValue: () => number, intervalMs: number): number {
  const subscribeToTicks = useCallback(
    (listener: () => void) => {
      const intervalId = setInterval(listener, intervalMs);
      return () => clearInterval(intervalId);
    },
    [intervalMs],
  );

  return useSyncExternalStore(subscribeToTicks, getValue);
}
