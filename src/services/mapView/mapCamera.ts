import type { Coordinates } from '../location/LocationService';
import { type MapBounds, TILE_SIZE } from './markerClusters';

export interface MapCamera {
  center: Coordinates;
  /** The world is `TILE_SIZE * 2 ** zoom` points wide, as in Google Maps. */
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

interface Offset {
  x: number;
  y: number;
}

const COUNTRY_CAMERA: MapCamera = { center: { latitude: 60, longitude: 90 }, zoom: 1 };
const CITY_ZOOM = 10;
const MAX_FIT_ZOOM = 14;
const FIT_PADDING = 40;

/** Web Mercator: 0 at the top edge of the world and 1 at the bottom. */
function projectLatitude(latitude: number): number {
  return 0.5 - Math.asinh(Math.tan((latitude * Math.PI) / 180)) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
}

function wrapLongitude(longitude: number): number {
  return longitude - 360 * Math.round(longitude / 360);
}

/** Returns the distance in points from the camera's centre to `position`. */
export function getOffset({ center, zoom }: MapCamera, position: Coordinates): Offset {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    x: (wrapLongitude(position.longitude - center.longitude) / 360) * worldSize,
    y: (projectLatitude(position.latitude) - projectLatitude(center.latitude)) * worldSize,
  };
}

/** The inverse of `getOffset`. The longitude is not wrapped, so it can pass ±180. */
export function getCoordinates({ center, zoom }: MapCamera, { x, y }: Offset): Coordinates {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    latitude: unprojectLatitude(projectLatitude(center.latitude) + y / worldSize),
    longitude: center.longitude + (x / worldSize) * 360,
  };
}

/** Returns the visible area plus half a view on each side, so that a pan reveals drawn markers. */
export function getRenderBounds(camera: MapCamera, { width, height }: MapSize): MapBounds {
  const southWest = getCoordinates(camera, { x: -width, y: height });
  const northEast = getCoordinates(camera, { x: width, y: -height });
  return [southWest.longitude, southWest.latitude, northEast.longitude, northEast.latitude];
}

/** Centres on `center` if there is one, and otherwise fits `positions` into `size`. */
export function getInitialCamera(
  positions: readonly Coordinates[],
  center: Coordinates | null | undefined,
  size: MapSize,
): MapCamera {
  if (center) {
    return { center, zoom: CITY_ZOOM };
  }
  if (positions.length === 0) {
    return COUNTRY_CAMERA;
  }
  // Longitudes run from 0 to 360 here, because the country crosses the antimeridian.
  const horizontal = fitAxis(
    positions.map(({ longitude }) => ((longitude + 360) % 360) / 360),
    size.width,
  );
  const vertical = fitAxis(
    positions.map(({ latitude }) => projectLatitude(latitude)),
    size.height,
  );
  return {
    center: {
      latitude: unprojectLatitude(vertical.center),
      longitude: wrapLongitude(horizontal.center * 360),
    },
    zoom: Math.max(0, Math.min(horizontal.zoom, vertical.zoom, MAX_FIT_ZOOM)),
  };
}

function fitAxis(fractions: number[], viewLength: number): { center: number; zoom: number } {
  const minimum = fractions.reduce((left, right) => Math.min(left, right));
  const maximum = fractions.reduce((left, right) => Math.max(left, right));
  const availableLength = Math.max(1, viewLength - 2 * FIT_PADDING);
  return {
    center: (minimum + maximum) / 2,
    zoom: Math.log2(availableLength / (TILE_SIZE * (maximum - minimum))),
  };
}
