import { type DeviceSettings, DeviceState } from '@/testing/fakes/DeviceState';

const SETTINGS_KEY = 'fakeDevice.settings';

/** Returns a state whose settings survive a reload, and that follows the browser's connection. */
export function loadBrowserDeviceState(): DeviceState {
  // Not localStorage: AsyncStorage lives there, and the app may clear all of it.
  const storedSettings: Partial<DeviceSettings> = JSON.parse(
    sessionStorage.getItem(SETTINGS_KEY) ?? '{}',
  );
  const device = new DeviceState(storedSettings);
  device.settingsChanges.subscribe((settings) =>
    sessionStorage.setItem(SETTINGS_KEY, JSON.stringify(settings)),
  );
  window.addEventListener('online', () => device.updateSettings({ isOnline: true }));
  window.addEventListener('offline', () => device.updateSettings({ isOnline: false }));
  return device;
}
