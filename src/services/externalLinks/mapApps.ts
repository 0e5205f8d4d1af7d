// app.config.ts loads this file in Node, so it may import only types.
import type { MapAppId, RouteDestination } from './ExternalLinks';

interface MapApp {
  scheme: string;
  platforms: readonly string[];
  /** Returns the part of the URL that follows `scheme:`. */
  formatRoute: (destination: RouteDestination) => string;
}

const MAP_APPS: Record<MapAppId, MapApp> = {
  yandexMaps: {
    scheme: 'yandexmaps',
    platforms: ['ios', 'android'],
    formatRoute: ({ latitude, longitude }) =>
      `//maps.yandex.com/?rtext=~${latitude},${longitude}&rtt=auto`,
  },
  yandexNavigator: {
    scheme: 'yandexnavi',
    platforms: ['ios', 'android'],
    formatRoute: ({ latitude, longitude }) =>
      `//build_route_on_map?lat_to=${latitude}&lon_to=${longitude}`,
  },
  twoGis: {
    scheme: 'dgis',
    platforms: ['ios', 'android'],
    // 2GIS takes the longitude first.
    formatRoute: ({ latitude, longitude }) =>
      `//2gis.ru/routeSearch/rsType/car/to/${longitude},${latitude}`,
  },
  googleMaps: {
    scheme: 'comgooglemaps',
    platforms: ['ios'],
    formatRoute: ({ latitude, longitude }) => `//?daddr=${latitude},${longitude}`,
  },
  appleMaps: {
    scheme: 'maps',
    platforms: ['ios'],
    formatRoute: ({ latitude, longitude }) => `//?daddr=${latitude},${longitude}`,
  },
  organicMaps: {
    scheme: 'om',
    platforms: ['ios', 'android'],
    formatRoute: ({ latitude, longitude, name }) =>
      `//map?v=1&ll=${latitude},${longitude}&n=${encodeLabel(name)}`,
  },
  systemDefault: {
    scheme: 'geo',
    platforms: ['android'],
    formatRoute: ({ latitude, longitude, name }) =>
      `0,0?q=${latitude},${longitude}(${encodeLabel(name)})`,
  },
};

/** `encodeURIComponent` keeps parentheses, which delimit the label of a `geo:` URL. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
}

export function listMapAppIds(platform: string): MapAppId[] {
  const mapAppIds = Object.keys(MAP_APPS) as MapAppId[];
  return mapAppIds.filter((mapAppId) => MAP_APPS[mapAppId].platforms.includes(platform));
}

/** The schemes that a build must declare, or `Linking.canOpenURL` cannot see the apps. */
export function listMapAppSchemes(platform: string): string[] {
  return listMapAppIds(platform).map((mapAppId) => MAP_APPS[mapAppId].scheme);
}

export function buildRouteUrl(mapAppId: MapAppId, destination: RouteDestination): string {
  const { scheme, formatRoute } = MAP_APPS[mapAppId];
  return `${scheme}:${formatRoute(destination)}`;
}
