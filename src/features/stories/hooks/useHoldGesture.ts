import { useState } from 'react';
import type { PressableProps } from 'react-native';

const HOLD_DELAY_MS = 250;

export type HoldProps = Pick<PressableProps, 'delayLongPress' | 'onLongPress' | 'onPressOut'>;

/** `isHeld` is true during a long press on any pressable that has `holdProps`. */
export function useHoldGesture(): { isHeld: boolean; holdProps: HoldProps } {
  const [isHeld, setIsHeld] = useState(false);
  return {
    isHeld,
    holdProps: {
      delayLongPress: HOLD_DELAY_MS,
      onLongPress: () => setIsHeld(true),
      onPressOut: () => setIsHeld(false),
    },
  };
}
