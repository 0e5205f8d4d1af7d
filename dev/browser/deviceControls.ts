import type { PushMessage } from '@/src/services';
import type { DeviceActivity, DeviceSettings } from '@/testing/fakes';

export interface DeviceConfiguration extends Partial<DeviceSettings> {
  /** The server's origin. Read once, when the page loads. */
  apiUrl?: string;
}

/** Controls the browser's fakes, from the developer console or from Playwright. */
export interface DeviceControls {
  updateSettings(changes: Partial<DeviceSettings>): void;
  getActivity(): DeviceActivity;
  listFilePaths(): Promise<string[]>;
  emitPushMessage(message?: PushMessage): void;
  pressNotification(message: PushMessage): void;
  runBackgroundTask(): Promise<void>;
}

declare global {
  interface Window {
    /** Set once the app has loaded. */
    fakeDevice?: DeviceControls;
    /** Playwright exposes this function, so that its settings apply before the first render. */
    getDeviceConfiguration?: () => Promise<DeviceConfiguration>;
  }
}
