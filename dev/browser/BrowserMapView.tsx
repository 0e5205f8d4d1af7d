import { type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { AppPressable, Icon, IconButton } from '@/src/components/ui';
import { sizes } from '@/src/constants/theme';
import type { Coordinates, MapViewProps } from '@/src/services';
import { ClusterBadge } from '@/src/services/mapView/ClusterBadge';
import { getCoordinates, getOffset, type MapSize } from '@/src/services/mapView/mapCamera';
import { MapFrame } from '@/src/services/mapView/MapFrame';
import { type MapPoint, MAX_ZOOM } from '@/src/services/mapView/markerClusters';
import { useClusteredMap } from '@/src/services/mapView/useClusteredMap';

import { MapBackground } from './MapBackground';
import { useStyles } from './styles/BrowserMapView.styles';
import { useFakeLabels } from './useFakeLabels';

/** A drawn map with the phone's own clustering and camera rules. It loads no tiles. */
export function BrowserMapView(props: MapViewProps): ReactElement {
  return <MapFrame style={props.style}>{(size) => <DrawnMap {...props} size={size} />}</MapFrame>;
}

function DrawnMap({ size, ...props }: MapViewProps & { size: MapSize }): ReactElement {
  const styles = useStyles();
  const labels = useFakeLabels();
  const { camera, points, setCamera, pressPoint } = useClusteredMap(props, size);
  const dragStart = useRef({ camera, pageX: 0, pageY: 0 });
  const visibleHeight = size.height - (props.bottomInset ?? 0);

  function getViewPosition(position: Coordinates): { left: number; top: number } {
    const { x, y } = getOffset(camera, position);
    return { left: size.width / 2 + x, top: visibleHeight / 2 + y };
  }

  function isPointVisible(point: MapPoint): boolean {
    const { left, top } = getViewPosition(point);
    return left >= 0 && left <= size.width && top >= 0 && top <= visibleHeight;
  }

  function startDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    dragStart.current = { camera, pageX, pageY };
  }

  function dragMap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const start = dragStart.current;
    const offset = { x: start.pageX - pageX, y: start.pageY - pageY };
    setCamera({ ...camera, center: getCoordinates(start.camera, offset) });
  }

  function changeZoom(step: number): void {
    setCamera({ ...camera, zoom: Math.max(0, Math.min(MAX_ZOOM, camera.zoom + step)) });
  }

  return (
    <>
      <View
        onStartShouldSetResponder={() => true}
        onResponderGrant={startDrag}
        onResponderMove={dragMap}
      >
        <MapBackground camera={camera} size={size} />
      </View>
      {props.userPosition && (
        <View style={[styles.point, getViewPosition(props.userPosition)]}>
          <Icon name="my-location" color="info" />
        </View>
      )}
      {points.filter(isPointVisible).map((point) => (
        <AppPressable
          key={point.key}
          aria-label={
            point.kind === 'cluster' ? props.getClusterLabel(point.markerCount) : point.marker.title
          }
          style={[styles.point, getViewPosition(point)]}
          onPress={() => pressPoint(point, setCamera)}
        >
          {point.kind === 'cluster' ? (
            <ClusterBadge markerCount={point.markerCount} />
          ) : (
            <Icon name="location-on" color="accent" size={sizes.logo} />
          )}
        </AppPressable>
      ))}
      <View style={styles.zoomControls}>
        <IconButton icon="add" label={labels.zoomIn} onPress={() => changeZoom(1)} />
        <IconButton icon="remove" label={labels.zoomOut} onPress={() => changeZoom(-1)} />
      </View>
    </>
  );
}
