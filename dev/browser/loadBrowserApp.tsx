import type { ComponentType } from 'react';
import { InteractionManager } from 'react-native';

import { App } from '@/app/App';
import { runBackgroundTask } from '@/app/runBackgroundTask';
import type { Services } from '@/src/services';
import type { DeviceState } from '@/testing/fakes/DeviceState';
import {
  createFakeBackgroundWork,
  type FakeBackgroundWork,
} from '@/testing/fakes/fakeBackgroundWork';
import { createFakePushService, type FakePushService } from '@/testing/fakes/fakePushService';
import {
  createFakeConnectivity,
  createFakeExternalLinks,
  createFakeImageCache,
  createFakeLocation,
  createFakeMediaLibrary,
  createFakeScreenReader,
} from '@/testing/fakes/fakeSystemServices';

import { getDevApiUrl } from '../apiUrl';
import { showActivityToasts } from '../showActivityToasts';
import { TEST_PUSH_MESSAGE } from '../testPushMessage';
import { BrowserDatePicker } from './BrowserDatePicker';
import { loadBrowserDeviceState } from './browserDeviceState';
import { BrowserDocumentView } from './BrowserDocumentView';
import { createBrowserEventStream } from './browserEventStream';
import { openBrowserFileStorage } from './browserFileStorage';
import { BrowserMapView } from './BrowserMapView';
import { createBrowserPickers } from './browserPickers';
import { browserSecureStorage } from './browserSecureStorage';
import { createBrowserSharing } from './browserSharing';
import type { DeviceControls } from './deviceControls';

const TASK_DEADLINE_MS = 16;

interface BrowserServices extends Services {
  push: FakePushService;
  backgroundWork: FakeBackgroundWork;
}

async function createBrowserServices(device: DeviceState): Promise<BrowserServices> {
  const fileStorage = await openBrowserFileStorage(device);
  return {
    fileStorage,
    secureStorage: browserSecureStorage,
    imageCache: createFakeImageCache(),
    pickers: createBrowserPickers(device),
    mediaLibrary: createFakeMediaLibrary(device, fileStorage),
    location: createFakeLocation(device),
    MapView: BrowserMapView,
    DatePicker: BrowserDatePicker,
    documentViewer: {
      kind: 'inline',
      DocumentView: (props) => <BrowserDocumentView {...props} device={device} />,
    },
    externalLinks: createFakeExternalLinks(device),
    sharing: createBrowserSharing(device, fileStorage),
    connectivity: createFakeConnectivity(device),
    push: createFakePushService(device),
    backgroundWork: createFakeBackgroundWork(),
    eventStream: createBrowserEventStream(device),
    screenReader: createFakeScreenReader(device),
    appearance: {
      setTheme(theme) {
        document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
      },
    },
  };
}

function createDeviceControls(
  device: DeviceState,
  { fileStorage, push, backgroundWork }: BrowserServices,
): DeviceControls {
  return {
    updateSettings: (changes) => device.updateSettings(changes),
    getActivity: () => device.activity,
    emitPushMessage: (message = TEST_PUSH_MESSAGE) => push.emitMessage(message),
    pressNotification: push.pressNotification,
    runBackgroundTask: backgroundWork.runScheduledTask,
    async listFilePaths() {
      const areas = [
        await fileStorage.listFiles('durable/'),
        await fileStorage.listFiles('cache/'),
      ];
      return areas.flat().map((file) => file.path);
    },
  };
}

export async function loadBrowserApp(): Promise<ComponentType> {
  // With no deadline, react-native-web adds a list's rows in an idle callback, which a busy browser
  // may never run.
  InteractionManager.setDeadline(TASK_DEADLINE_MS);

  const device = loadBrowserDeviceState();
  const services = await createBrowserServices(device);
  window.fakeDevice = createDeviceControls(device, services);

  const configuration = await window.getDeviceConfiguration?.();
  if (configuration) {
    device.updateSettings(configuration);
  } else {
    showActivityToasts(device);
  }

  const apiUrl = configuration?.apiUrl ?? getDevApiUrl(window.location.host);
  services.backgroundWork.defineTask(() => runBackgroundTask(services, apiUrl));

  return function BrowserApp() {
    return <App services={services} apiUrl={apiUrl} />;
  };
}
