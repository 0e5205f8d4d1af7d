import type { FileChooser, JSHandle, Locator, Page, Route } from '@playwright/test';

import type { DeviceConfiguration, DeviceControls } from '@/dev/browser/deviceControls';
import type { PushMessage } from '@/src/services';
import type { DeviceActivity } from '@/testing/fakes';

const API_URL_PATTERN = '**/api/v1/**';

function abortRequest(route: Route): Promise<void> {
  return route.abort('internetdisconnected');
}

/** Controls and inspects the fakes of one page. Create it before the page loads the app. */
export class FakeDevice {
  private readonly page: Page;
  private readonly configuration: DeviceConfiguration = {};
  private readonly configurationBinding: Promise<unknown>;

  constructor(page: Page) {
    this.page = page;
    this.configurationBinding = page.exposeFunction(
      'getDeviceConfiguration',
      () => this.configuration,
    );
  }

  /** Works before and after the app has loaded, and holds across reloads. */
  async configure(changes: DeviceConfiguration): Promise<void> {
    Object.assign(this.configuration, changes);
    await this.configurationBinding;
    await this.page.evaluate((settings) => window.fakeDevice?.updateSettings(settings), changes);
  }

  /** Airplane mode. Unlike `context.setOffline`, it lets the page reload the app's bundle. */
  async setOffline(isOffline: boolean): Promise<void> {
    if (isOffline) {
      await this.page.route(API_URL_PATTERN, abortRequest);
    } else {
      await this.page.unroute(API_URL_PATTERN, abortRequest);
    }
    await this.configure({ isOnline: !isOffline });
  }

  /** Clicks `trigger`, which opens Files, Photos or the camera, and selects `files` there. */
  async pickFiles(trigger: Locator, files: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      trigger.click(),
    ]);
    await fileChooser.setFiles(files);
  }

  /** Returns the activity since the last page load. Assert on it with `expect.poll`. */
  async getActivity(): Promise<DeviceActivity> {
    return (await this.getControls()).evaluate((controls) => controls.getActivity());
  }

  async listFilePaths(): Promise<string[]> {
    return (await this.getControls()).evaluate((controls) => controls.listFilePaths());
  }

  async emitPushMessage(message?: PushMessage): Promise<void> {
    const handle = await this.getControls();
    await handle.evaluate((controls, value) => controls.emitPushMessage(value), message);
  }

  async pressNotification(message: PushMessage): Promise<void> {
    const handle = await this.getControls();
    await handle.evaluate((controls, value) => controls.pressNotification(value), message);
  }

  async runBackgroundTask(): Promise<void> {
    await (await this.getControls()).evaluate((controls) => controls.runBackgroundTask());
  }

  private getControls(): Promise<JSHandle<DeviceControls>> {
    return this.page.waitForFunction(() => window.fakeDevice as DeviceControls);
  }
}
