import { registerRootComponent } from 'expo';
import { lazy, type ReactElement, Suspense } from 'react';
import { Platform } from 'react-native';

// The device services crash on import in a browser, so each platform loads only its own module.
// Loading starts here and not on the first render, because a background launch renders nothing.
const appModule =
  Platform.OS === 'web'
    ? import('./browser/loadBrowserApp').then(({ loadBrowserApp }) => loadBrowserApp())
    : import('./phone/PhoneApp').then(({ PhoneApp }) => PhoneApp);

const PlatformApp = lazy(async () => ({ default: await appModule }));

function DevApp(): ReactElement {
  return (
    <Suspense>
      <PlatformApp />
    </Suspense>
  );
}

registerRootComponent(DevApp);
