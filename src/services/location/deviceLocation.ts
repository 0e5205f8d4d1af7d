import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { resolveWithTimeout } from '../resolveWithTimeout';
import type { LocationService } from './LocationService';

const MAX_POSITION_AGE_MS = 10 * 60_000;
const POSITION_TIMEOUT_MS = 15_000;

async function findPosition(): Promise<LocationObject | null> {
  const lastPosition = await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return (
    lastPosition ??
    resolveWithTimeout(getCurrentPositionAsync({ accuracy: Accuracy.Low }), POSITION_TIMEOUT_MS)
  );
}

export const deviceLocation: LocationService = {
  getPermissionStatus: async () => (await getForegroundPermissionsAsync()).status,
  async getPosition() {
    if (!(await requestForegroundPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    // The library rejects when location is switched off for the whole device.
    const position = await findPosition().catch(() => null);
    if (!position) {
      return { status: 'unavailable' };
    }
    const { latitude, longitude } = position.coords;
    return { status: 'found', coordinates: { latitude, longitude } };
  },
};
