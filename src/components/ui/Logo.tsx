import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { sizes } from '@/src/constants/theme';
import { usePalette } from '@/src/context/PaletteContext';

/** The letter О drawn as a speech bubble, with a check mark for the answer. */
export function Logo({ size }: { size?: number }): ReactElement {
  const palette = usePalette();
  const side = size ?? sizes.logo;
  return (
    <Svg aria-hidden width={side} height={side} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={13} fill={palette.brandStart} />
      <Circle cx={24} cy={24} r={12} fill="none" stroke={palette.onBrand} strokeWidth={4} />
      <Path d="M10 24v12.5a1.5 1.5 0 0 0 1.5 1.5H24v-2a12 12 0 0 1-12-12z" fill={palette.onBrand} />
      <Path
        d="m19 24.4 3.5 3.5 6.6-7.2"
        fill="none"
        stroke={palette.brandHighlight}
        strokeWidth={3.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
