import { useEffect, useEffectEvent, useRef } from 'react';

export const SLIDE_DURATION_MS = 6000;

/** Calls `onEnd` once `isRunning` has been true for `SLIDE_DURATION_MS` since `slideKey` changed. */
export function useSlideTimer(slideKey: string, isRunning: boolean, onEnd: () => void): void {
  const remainingMsRef = useRef(SLIDE_DURATION_MS);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    remainingMsRef.current = SLIDE_DURATION_MS;
  }, [slideKey]);

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const startedAtMs = Date.now();
    const timeoutId = setTimeout(() => handleEnd(), remainingMsRef.current);
    return () => {
      clearTimeout(timeoutId);
      remainingMsRef.current -= Date.now() - startedAtMs;
    };
  }, [slideKey, isRunning]);
}
