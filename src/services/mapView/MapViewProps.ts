import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from '../location/LocationService';

export interface MapMarker extends Coordinates {
  id: string;
  /** The marker's accessible name. */
  title: string;
}

export interface MapViewProps {
  /** The map clusters these, and fits them all in view whenever the array changes. */
  markers: readonly MapMarker[];
  /**
   * If set, the map marks this position and centres on the first marker, which should be the
   * nearest. It never centres on the position, which its tile requests would disclose.
   */
  userPosition?: Coordinates | null;
  /** Receives one id, or several if the markers are too close for any zoom to separate them. */
  onMarkersPress: (markerIds: string[]) => void;
  /** Returns a cluster's accessible name. */
  getClusterLabel: (markerCount: number) => string;
  /** The height of whatever covers the bottom of the map, such as the tab bar. */
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
}
