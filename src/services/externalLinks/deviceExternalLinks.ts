import { Linking, Platform } from 'react-native';

import { buildEmailUrl, buildPhoneUrl } from './contactUrls';
import type { ExternalLinks, MapAppId } from './ExternalLinks';
import { buildRouteUrl, listMapAppIds } from './mapApps';

/** `openURL` rejects when no app takes `url`, and unlike `canOpenURL` needs no declared scheme. */
async function openUrl(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

function isMapAppInstalled(mapAppId: MapAppId): Promise<boolean> {
  const probeUrl = buildRouteUrl(mapAppId, { latitude: 0, longitude: 0, name: '' });
  // iOS rejects for a scheme that the running build does not declare.
  return Linking.canOpenURL(probeUrl).catch(() => false);
}

export const deviceExternalLinks: ExternalLinks = {
  callPhone: (phoneNumber) => openUrl(buildPhoneUrl(phoneNumber)),
  composeEmail: (address) => openUrl(buildEmailUrl(address)),
  openSettings: () => Linking.openSettings(),
  openRoute: (mapAppId, destination) => openUrl(buildRouteUrl(mapAppId, destination)),
  async listInstalledMapApps() {
    const mapAppIds = listMapAppIds(Platform.OS);
    const isInstalled = await Promise.all(mapAppIds.map(isMapAppInstalled));
    return mapAppIds.filter((_, index) => isInstalled[index]);
  },
};
