import type { PermissionStatus } from '../permissionStatus';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type PositionResult =
  | { status: 'found'; coordinates: Coordinates }
  | { status: 'denied' }
  /** Location is switched off, or no position arrived before the timeout. */
  | { status: 'unavailable' };

export interface LocationService {
  /** Never prompts. */
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Prompts if needed, and resolves to a coarse position. */
  getPosition(): Promise<PositionResult>;
}
