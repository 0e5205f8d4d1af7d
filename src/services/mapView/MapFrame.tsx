import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { MapSize } from './mapCamera';
import { useStyles } from './styles/MapView.styles';

interface MapFrameProps {
  style: StyleProp<ViewStyle>;
  children: (size: MapSize) => ReactNode;
}

/** Measures the map's area before it mounts, because the first camera depends on the size. */
export function MapFrame({ style, children }: MapFrameProps): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState<MapSize | null>(null);
  return (
    <View
      style={[styles.frame, style]}
      // A hidden screen can report an empty layout, which must not reset the camera.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && children(size)}
    </View>
  );
}
