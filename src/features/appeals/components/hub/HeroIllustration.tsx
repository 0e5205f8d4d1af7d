import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/src/context/PaletteContext';

import { useStyles } from '../../styles/HubHero.styles';

const RIPPLE_RADII = [58, 88, 120, 154];

/** A letter with a check mark, on concentric circles. */
export function HeroIllustration(): ReactElement {
  const { onBrand, brandStart, brandEnd, brandHighlight } = usePalette();
  return (
    <Svg width={230} height={190} style={useStyles().illustration}>
      {RIPPLE_RADII.map((radius) => (
        <Circle key={radius} cx={162} cy={74} r={radius} fill={brandHighlight} opacity={0.06} />
      ))}
      <G transform="rotate(-8 154 78)">
        <Rect x={120} y={34} width={68} height={88} rx={10} fill={onBrand} />
        <Path d="M133 54h22" stroke={brandStart} strokeWidth={6} strokeLinecap="round" />
        <Path
          d="M132 70h44M132 81h44M132 92h44M132 103h24"
          stroke={brandStart}
          strokeOpacity={0.3}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </G>
      <Path d="M169 42a21 21 0 1 1 21 21h-18a3 3 0 0 1-3-3z" fill={brandHighlight} />
      <Path
        d="m181 42.5 6 6 12-13"
        fill="none"
        stroke={brandEnd}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
