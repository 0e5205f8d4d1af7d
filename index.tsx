import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app/App';
import { runBackgroundTask } from '@/app/runBackgroundTask';
import { parseApiUrl } from '@/config/apiUrl';
import { createDeviceServices } from '@/src/services/createDeviceServices';
import { devicePushService } from '@/src/services/push/devicePushService';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
const services = createDeviceServices(apiUrl, devicePushService);

services.backgroundWork.defineTask(() => runBackgroundTask(services, apiUrl));

function ProductionApp(): ReactElement {
  return <App services={services} apiUrl={apiUrl} />;
}

registerRootComponent(ProductionApp);
