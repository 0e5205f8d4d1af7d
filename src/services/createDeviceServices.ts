import Constants from 'expo-constants';

import { deviceAppearance } from './appearance/deviceAppearance';
import { deviceBackgroundWork } from './backgroundWork/deviceBackgroundWork';
import { createDeviceConnectivity } from './connectivity/deviceConnectivity';
import { DeviceDatePicker } from './datePicker/DeviceDatePicker';
import { deviceDocumentViewer } from './documentViewer/deviceDocumentViewer';
import { deviceEventStream } from './eventStream/deviceEventStream';
import { deviceExternalLinks } from './externalLinks/deviceExternalLinks';
import { deletePartialFiles } from './fileStorage/deviceFiles';
import { deviceFileStorage } from './fileStorage/deviceFileStorage';
import { deviceImageCache, limitImageCache } from './imageCache/deviceImageCache';
import { deviceLocation } from './location/deviceLocation';
import { DeviceMapView } from './mapView/DeviceMapView';
import { deviceMediaLibrary } from './mediaLibrary/deviceMediaLibrary';
import { devicePickers } from './pickers/devicePickers';
import type { PushService } from './push/PushService';
import { deviceScreenReader } from './screenReader/deviceScreenReader';
import { deviceSecureStorage } from './secureStorage/deviceSecureStorage';
import type { Services } from './Services';
import { deviceSharing } from './sharing/deviceSharing';

/** Call once, from an entry point, before anything writes a file. */
export function createDeviceServices(apiUrl: string, push: PushService): Services {
  deletePartialFiles();
  limitImageCache();
  return {
    secureStorage: deviceSecureStorage,
    fileStorage: deviceFileStorage,
    imageCache: deviceImageCache,
    pickers: devicePickers,
    mediaLibrary: deviceMediaLibrary,
    location: deviceLocation,
    // react-native-maps crashes if it mounts in a build with no key.
    MapView: Constants.expoConfig?.extra?.hasGoogleMapsKey ? DeviceMapView : null,
    DatePicker: DeviceDatePicker,
    documentViewer: deviceDocumentViewer,
    externalLinks: deviceExternalLinks,
    sharing: deviceSharing,
    connectivity: createDeviceConnectivity(apiUrl),
    push,
    backgroundWork: deviceBackgroundWork,
    eventStream: deviceEventStream,
    appearance: deviceAppearance,
    screenReader: deviceScreenReader,
  };
}
