import { useWindowDimensions } from 'react-native';

// Above this scale, a long Russian word no longer fits beside an icon or a thumbnail at 320 points.
const MAX_REGULAR_FONT_SCALE = 1.2;

/** Returns whether the system's text size needs a layout that gives text the whole width. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
