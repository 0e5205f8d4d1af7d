import type { ReactElement } from 'react';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { usePalette } from '@/src/context/PaletteContext';
import { getOffset, type MapCamera, type MapSize } from '@/src/services/mapView/mapCamera';

const PATTERN_SIZE = 400;

/** Invented streets, parks and a river that move with the camera. It shows no real geography. */
export function MapBackground({
  camera,
  size,
}: {
  camera: MapCamera;
  size: MapSize;
}): ReactElement {
  const palette = usePalette();
  const origin = getOffset(camera, { latitude: 0, longitude: 90 });
  return (
    <Svg aria-hidden width={size.width} height={size.height}>
      <Defs>
        <Pattern
          id="streets"
          patternUnits="userSpaceOnUse"
          x={origin.x % PATTERN_SIZE}
          y={origin.y % PATTERN_SIZE}
          width={PATTERN_SIZE}
          height={PATTERN_SIZE}
        >
          <Path d="M60 40h80v70H60zM250 310h90v60h-90z" fill={palette.successTint} />
          <Path
            d="M-10 250H0c80 0 110-70 200-70s120 70 200 70h10"
            fill="none"
            stroke={palette.infoTint}
            strokeWidth={22}
          />
          <Path
            d="M60 0v400M250 0v400M340 0v400M0 40h400M0 310h400M0 370h400M195 0v110M0 170h60"
            stroke={palette.surface}
            strokeWidth={4}
          />
          <Path
            d="M140 0v400M0 110h400M-4 404 404-4M-8 8 8-8M392 408l16-16"
            stroke={palette.surface}
            strokeWidth={8}
          />
        </Pattern>
      </Defs>
      <Rect width={size.width} height={size.height} fill="url(#streets)" />
    </Svg>
  );
}
