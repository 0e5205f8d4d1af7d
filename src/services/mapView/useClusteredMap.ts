import { useMemo, useState } from 'react';

import { getInitialCamera, getRenderBounds, type MapCamera, type MapSize } from './mapCamera';
import type { MapViewProps } from './MapViewProps';
import { createClusterIndex, getPressAction, listMapPoints, type MapPoint } from './markerClusters';

interface ClusteredMap {
  /** A new object whenever the markers, the user's position or the size change. */
  initialCamera: MapCamera;
  camera: MapCamera;
  setCamera: (camera: MapCamera) => void;
  /** The markers and clusters in and around the camera's view. */
  points: MapPoint[];
  pressPoint: (point: MapPoint, moveCamera: (camera: MapCamera) => void) => void;
}

export function useClusteredMap(
  { markers, userPosition, bottomInset = 0, onMarkersPress }: MapViewProps,
  { width, height }: MapSize,
): ClusteredMap {
  const index = useMemo(() => createClusterIndex(markers), [markers]);
  // Its identity decides when the camera resets, so this memo is not an optimisation.
  const initialCamera = useMemo(() => {
    const nearest = userPosition && markers[0];
    const center = nearest && { latitude: nearest.latitude, longitude: nearest.longitude };
    return getInitialCamera(markers, center, { width, height: height - bottomInset });
  }, [markers, userPosition, width, height, bottomInset]);
  const [lastMove, setLastMove] = useState({ initialCamera, camera: initialCamera });
  const camera = lastMove.initialCamera === initialCamera ? lastMove.camera : initialCamera;

  return {
    initialCamera,
    camera,
    setCamera: (nextCamera) => setLastMove({ initialCamera, camera: nextCamera }),
    points: listMapPoints(index, getRenderBounds(camera, { width, height }), camera.zoom),
    pressPoint(point, moveCamera) {
      const action = getPressAction(index, point);
      if (action.kind === 'select') {
        onMarkersPress(action.markerIds);
      } else {
        const { latitude, longitude } = point;
        moveCamera({ center: { latitude, longitude }, zoom: action.zoom });
      }
    },
  };
}
