import type { Coordinates } from '../location/LocationService';

export type MapAppId =
  | 'yandexMaps'
  | 'yandexNavigator'
  | 'twoGis'
  | 'googleMaps'
  | 'appleMaps'
  | 'organicMaps'
  /** Whichever Android app handles `geo:` links. */
  | 'systemDefault';

export interface RouteDestination extends Coordinates {
  name: string;
}

/** A method that resolves to a boolean gives false if no installed app takes the link. */
export interface ExternalLinks {
  /** `phoneNumber` holds digits, an optional leading `+`, and a `,` before an extension. */
  callPhone(phoneNumber: string): Promise<boolean>;
  composeEmail(address: string): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  listInstalledMapApps(): Promise<MapAppId[]>;
  openRoute(mapAppId: MapAppId, destination: RouteDestination): Promise<boolean>;
}
