import type {
  Connectivity,
  ExternalLinks,
  FileStorage,
  ImageCache,
  LocationService,
  MediaLibrary,
  ScreenReader,
  Sharing,
} from '@/src/services';
import { buildEmailUrl, buildPhoneUrl } from '@/src/services/externalLinks/contactUrls';
import { buildRouteUrl } from '@/src/services/externalLinks/mapApps';

import type { DeviceState } from './DeviceState';

export function createFakeConnectivity(device: DeviceState): Connectivity {
  return {
    isOnline: () => device.settings.isOnline,
    subscribe: device.connectivityChanges.subscribe,
  };
}

export function createFakeScreenReader(device: DeviceState): ScreenReader {
  return {
    isEnabled: async () => device.settings.isScreenReaderEnabled,
    subscribe: (listener) =>
      device.settingsChanges.subscribe((settings) => listener(settings.isScreenReaderEnabled)),
  };
}

export function createFakeImageCache(initialSizeBytes = 0): ImageCache {
  let sizeBytes = initialSizeBytes;
  return {
    getSizeBytes: async () => sizeBytes,
    async deleteImages() {
      sizeBytes = 0;
    },
  };
}

export function createFakeLocation(device: DeviceState): LocationService {
  return {
    getPermissionStatus: async () => device.settings.locationPermission,
    async getPosition() {
      if (!device.requestPermission('locationPermission')) {
        return { status: 'denied' };
      }
      const coordinates = device.settings.position;
      return coordinates ? { status: 'found', coordinates } : { status: 'unavailable' };
    },
  };
}

export function createFakeExternalLinks(device: DeviceState): ExternalLinks {
  async function openUrl(url: string, isAppInstalled: boolean): Promise<boolean> {
    if (isAppInstalled) {
      device.recordActivity('openedUrls', url);
    }
    return isAppInstalled;
  }

  return {
    callPhone: (phoneNumber) => openUrl(buildPhoneUrl(phoneNumber), device.settings.hasPhoneApp),
    composeEmail: (address) => openUrl(buildEmailUrl(address), device.settings.hasEmailApp),
    openSettings: async () => device.recordActivity('openedUrls', 'app-settings:'),
    listInstalledMapApps: async () => device.settings.installedMapApps,
    openRoute: (mapAppId, destination) =>
      openUrl(
        buildRouteUrl(mapAppId, destination),
        device.settings.installedMapApps.includes(mapAppId),
      ),
  };
}

export function createFakeMediaLibrary(
  device: DeviceState,
  fileStorage: FileStorage,
): MediaLibrary {
  return {
    requestPermission: async () => device.requestPermission('mediaLibraryPermission'),
    async saveFile(path) {
      const { mediaLibraryPermission } = device.settings;
      if (mediaLibraryPermission !== 'granted') {
        throw new Error(`save ${path}: mediaLibraryPermission is ${mediaLibraryPermission}`);
      }
      await fileStorage.readBytes(path);
      device.recordActivity('savedMediaPaths', path);
    },
  };
}

export function createFakeSharing(device: DeviceState, fileStorage: FileStorage): Sharing {
  return {
    shareLink: async (link) => device.recordActivity('sharedLinks', link),
    copyText: async (text) => device.recordActivity('copiedTexts', text),
    async shareFile(file) {
      await fileStorage.readBytes(file.path);
      device.recordActivity('sharedFiles', file);
    },
    async exportFile(file) {
      await fileStorage.readBytes(file.path);
      device.recordActivity('exportedFiles', file);
      return true;
    },
  };
}
