import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { usePalette, usePaletteScheme } from '@/src/context/PaletteContext';

import { ClusterBadge } from './ClusterBadge';
import type { MapCamera, MapSize } from './mapCamera';
import { MapFrame } from './MapFrame';
import type { MapViewProps } from './MapViewProps';
import { useStyles } from './styles/MapView.styles';
import { useClusteredMap } from './useClusteredMap';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function DeviceMapView(props: MapViewProps): ReactElement {
  // Android reads `userInterfaceStyle` only when it creates the map, hence the key.
  const paletteScheme = usePaletteScheme();
  return (
    <MapFrame style={props.style}>
      {(size) => <GoogleMap key={paletteScheme} {...props} size={size} />}
    </MapFrame>
  );
}

function GoogleMap({ size, ...props }: MapViewProps & { size: MapSize }): ReactElement {
  const { t } = useTranslation('device');
  const styles = useStyles();
  const palette = usePalette();
  const paletteScheme = usePaletteScheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<NativeMapView>(null);
  const { initialCamera, points, setCamera, pressPoint } = useClusteredMap(props, size);
  // Until then, Android drops a camera command and crashes on a change of padding.
  const [isReady, setIsReady] = useState(false);
  const mapPadding = { top: 0, right: 0, bottom: props.bottomInset ?? 0, left: 0 };

  useEffect(() => {
    if (isReady) {
      mapRef.current?.setCamera(initialCamera);
    }
  }, [initialCamera, isReady]);

  function moveCamera(camera: MapCamera): void {
    if (isMotionReduced) {
      mapRef.current?.setCamera(camera);
    } else {
      mapRef.current?.animateCamera(camera);
    }
  }

  async function readCamera(): Promise<void> {
    // The call rejects if the native view has been detached since the gesture ended.
    const camera = await mapRef.current?.getCamera().catch(() => null);
    if (camera?.zoom !== undefined) {
      setCamera({ center: camera.center, zoom: camera.zoom });
    }
  }

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={paletteScheme}
      initialCamera={{ ...initialCamera, heading: 0, pitch: 0 }}
      mapPadding={isReady ? mapPadding : undefined}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={readCamera}
    >
      {points.map((point) => (
        <Marker
          key={point.key}
          coordinate={{ latitude: point.latitude, longitude: point.longitude }}
          accessibilityLabel={
            point.kind === 'cluster' ? props.getClusterLabel(point.markerCount) : point.marker.title
          }
          anchor={point.kind === 'cluster' ? CENTER_ANCHOR : undefined}
          pinColor={palette.accent}
          // Otherwise each marker is redrawn on every frame. Its key changes with its look.
          tracksViewChanges={false}
          onPress={() => pressPoint(point, moveCamera)}
        >
          {point.kind === 'cluster' && <ClusterBadge markerCount={point.markerCount} />}
        </Marker>
      ))}
      {/* Not `showsUserLocation`, which would let the Maps SDK read the location by itself. */}
      {props.userPosition && (
        <Marker
          coordinate={props.userPosition}
          accessibilityLabel={t('userPosition')}
          anchor={CENTER_ANCHOR}
          tracksViewChanges={false}
        >
          <View style={styles.userPosition} />
        </Marker>
      )}
    </NativeMapView>
  );
}
