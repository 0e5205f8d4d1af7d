import type { SecureStorage, Services } from '@/src/services';

import { type DeviceSettings, DeviceState } from './DeviceState';
import { createFakeBackgroundWork, type FakeBackgroundWork } from './fakeBackgroundWork';
import { FakeDatePicker, FakeDocumentView, FakeMapView } from './fakeComponents';
import { createFakeEventStream, type FakeEventStream } from './fakeEventStream';
import { createFakeFileStorage } from './fakeFileStorage';
import { createFakePickers, type FakePickers } from './fakePickers';
import { createFakePushService, type FakePushService } from './fakePushService';
import { FakeSourceFiles } from './FakeSourceFiles';
import {
  createFakeConnectivity,
  createFakeExternalLinks,
  createFakeImageCache,
  createFakeLocation,
  createFakeMediaLibrary,
  createFakeScreenReader,
  createFakeSharing,
} from './fakeSystemServices';

export interface FakeServices extends Services {
  device: DeviceState;
  sourceFiles: FakeSourceFiles;
  pickers: FakePickers;
  push: FakePushService;
  backgroundWork: FakeBackgroundWork;
  eventStream: FakeEventStream;
}

/** Returns in-memory fakes of every service, for one test. */
export function createFakeServices(settings: Partial<DeviceSettings> = {}): FakeServices {
  const device = new DeviceState(settings);
  const sourceFiles = new FakeSourceFiles();
  const fileStorage = createFakeFileStorage(device, new Map(), sourceFiles.readSource);
  return {
    device,
    sourceFiles,
    fileStorage,
    secureStorage: createFakeSecureStorage(),
    imageCache: createFakeImageCache(),
    pickers: createFakePickers(device, sourceFiles),
    mediaLibrary: createFakeMediaLibrary(device, fileStorage),
    location: createFakeLocation(device),
    MapView: FakeMapView,
    DatePicker: FakeDatePicker,
    documentViewer: { kind: 'inline', DocumentView: FakeDocumentView },
    externalLinks: createFakeExternalLinks(device),
    sharing: createFakeSharing(device, fileStorage),
    connectivity: createFakeConnectivity(device),
    push: createFakePushService(device),
    backgroundWork: createFakeBackgroundWork(),
    eventStream: createFakeEventStream(device),
    screenReader: createFakeScreenReader(device),
    appearance: { setTheme: () => undefined },
  };
}

function createFakeSecureStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async deleteItem(key) {
      items.delete(key);
    },
  };
}
