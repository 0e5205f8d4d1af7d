import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app/App';
import { parseApiUrl } from '@/config/apiUrl';
import { createDeviceServices } from '@/src/services/createDeviceServices';
import { devicePushService } from '@/src/services/push/devicePushService';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
const services = createDeviceServices(apiUrl, devicePushService);

function ProductionApp(): ReactElement {
  return <App services={services} apiUrl={apiUrl} />;
}

registerRootComponent(ProductionApp);
