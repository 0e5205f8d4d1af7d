import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { DevSettings, LogBox } from 'react-native';

import { App } from '@/app/App';
import { runBackgroundTask } from '@/app/runBackgroundTask';
import { createDeviceServices } from '@/src/services/createDeviceServices';
import { DeviceState } from '@/testing/fakes/DeviceState';
import { createFakePushService } from '@/testing/fakes/fakePushService';

import { getDevApiUrl } from '../apiUrl';
import { showActivityToasts } from '../showActivityToasts';
import { TEST_PUSH_MESSAGE } from '../testPushMessage';

const device = new DeviceState();
const push = createFakePushService(device);
const apiUrl = getDevApiUrl(Constants.expoConfig?.hostUri ?? 'localhost');
const services = createDeviceServices(apiUrl, push);

services.backgroundWork.defineTask(() => runBackgroundTask(services, apiUrl));
showActivityToasts(device);
DevSettings.addMenuItem('Send a test push message', () => push.emitMessage(TEST_PUSH_MESSAGE));
// react-native-circular-progress-indicator causes this deprecation warning on each timer tick.
LogBox.ignoreLogs(['`createAnimatedPropAdapter` is no longer necessary']);

export function PhoneApp(): ReactElement {
  return <App services={services} apiUrl={apiUrl} />;
}
