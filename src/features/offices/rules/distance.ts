import type { Language, Office } from '@/src/api/generated/sdk';
import type { Coordinates } from '@/src/services';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MIN_SHOWN_KM = 0.1;
const MAX_FRACTIONAL_KM = 10;

export function getOfficeCoordinates({ lat, lng }: Office): Coordinates {
  return { latitude: lat, longitude: lng };
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.latitude * RADIANS_PER_DEGREE) *
      Math.cos(to.latitude * RADIANS_PER_DEGREE) *
      Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Puts the nearest office first, and keeps the order of offices at one address. */
export function sortOfficesByDistance(offices: readonly Office[], position: Coordinates): Office[] {
  return offices
    .map((office) => ({
      office,
      distanceKm: getDistanceKm(position, getOfficeCoordinates(office)),
    }))
    .sort((left, right) => left.distanceKm - right.distanceKm)
    .map(({ office }) => office);
}

/** The position is coarse, so a distance is never shown finer than 100 metres. */
export function formatKilometres(distanceKm: number, language: Language): string {
  const maximumFractionDigits = distanceKm < MAX_FRACTIONAL_KM ? 1 : 0;
  return Math.max(distanceKm, MIN_SHOWN_KM).toLocaleString(language, { maximumFractionDigits });
}
