import Supercluster from 'supercluster';

import type { Coordinates } from '../location/LocationService';
import type { MapMarker } from './MapViewProps';

export const TILE_SIZE = 256;
/** Markers that still overlap at this zoom are in one building. */
export const MAX_ZOOM = 17;
const CLUSTER_RADIUS = 72;

/** West, south, east and north, in degrees. */
export type MapBounds = [number, number, number, number];
type ClusterIndex = Supercluster<MapMarker>;

/** What the map draws at one position. */
export type MapPoint = Coordinates & { key: string } & (
    | { kind: 'marker'; marker: MapMarker }
    | { kind: 'cluster'; clusterId: number; markerCount: number }
  );

type PressAction = { kind: 'select'; markerIds: string[] } | { kind: 'zoom'; zoom: number };

export function createClusterIndex(markers: readonly MapMarker[]): ClusterIndex {
  const options = { radius: CLUSTER_RADIUS, extent: TILE_SIZE, maxZoom: MAX_ZOOM };
  return new Supercluster<MapMarker>(options).load(
    markers.map((marker) => ({
      type: 'Feature',
      properties: marker,
      geometry: { type: 'Point', coordinates: [marker.longitude, marker.latitude] },
    })),
  );
}

export function listMapPoints(index: ClusterIndex, bounds: MapBounds, zoom: number): MapPoint[] {
  const clusterZoom = Math.min(Math.round(zoom), MAX_ZOOM);
  return index.getClusters(bounds, clusterZoom).map(({ geometry, properties }) => {
    const [longitude = 0, latitude = 0] = geometry.coordinates;
    if (!('cluster' in properties)) {
      return { kind: 'marker', key: properties.id, latitude, longitude, marker: properties };
    }
    const { cluster_id: clusterId, point_count: markerCount } = properties;
    const key = `${clusterId}:${markerCount}`;
    return { kind: 'cluster', key, latitude, longitude, clusterId, markerCount };
  });
}

/** A press zooms in until a cluster splits, and selects its markers if it never does. */
export function getPressAction(index: ClusterIndex, point: MapPoint): PressAction {
  if (point.kind === 'marker') {
    return { kind: 'select', markerIds: [point.marker.id] };
  }
  const zoom = index.getClusterExpansionZoom(point.clusterId);
  if (zoom <= MAX_ZOOM) {
    return { kind: 'zoom', zoom };
  }
  const leaves = index.getLeaves(point.clusterId, Infinity);
  return { kind: 'select', markerIds: leaves.map((leaf) => leaf.properties.id) };
}
