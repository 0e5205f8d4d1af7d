import type { Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import type { FakeDevice } from './FakeDevice';
import type { Translate } from './translate';

/** The fixtures that a shared step takes. */
export interface AppContext {
  page: Page;
  app: AppDriver;
  device: FakeDevice;
  /** The app's strings in the browser's language. */
  t: Translate;
}
