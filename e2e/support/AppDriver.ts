import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { Settings } from '@/src/storage/settings';
import { HAS_LAUNCHED_KEY, SESSION_KEY, SETTINGS_KEY } from '@/src/storage/storageKeys';

import { type Account, createAccount, createEmailAddress, signInThroughApi } from './accounts';
import { readSignInCode } from './mail';
import type { Translate } from './translate';

const SECURE_STORAGE_KEY_PREFIX = 'fakeDevice.secureStorage.';

/** The steps that tests of every feature share. */
export class AppDriver {
  private readonly page: Page;
  private readonly t: Translate;

  constructor(page: Page, t: Translate) {
    this.page = page;
    this.t = t;
  }

  /** Launches the app on a deep link's `path`. A second call is a restart. */
  async open(path = '/'): Promise<void> {
    await this.page.goto(path);
    await this.page.locator('#root [role]').first().waitFor({ state: 'attached' });
  }

  /** Signs in through the API, by default as a new person. It takes effect at the next `open`. */
  async signIn(email?: string): Promise<Account> {
    const account = await signInThroughApi(email);
    const { token, user } = account;
    await this.storeAtNextLaunch(HAS_LAUNCHED_KEY, true);
    await this.storeAtNextLaunch(SECURE_STORAGE_KEY_PREFIX + SESSION_KEY, { token, user });
    return account;
  }

  /** Takes effect at the next `open`. */
  async setSettings(settings: Partial<Settings>): Promise<void> {
    await this.storeAtNextLaunch(SETTINGS_KEY, settings);
  }

  /** Submits the Sign in screen, which must be showing. */
  async requestCode(email: string): Promise<void> {
    await this.getField(this.t('auth:email.label')).fill(email);
    await this.getButton(this.t('auth:email.submit')).click();
    await this.getField(this.t('auth:code.label')).waitFor();
  }

  /** Goes through both sign-in screens, from the first, and returns the app's session. */
  async completeSignIn(email = createEmailAddress()): Promise<Account> {
    await this.requestCode(email);
    const codeField = this.getField(this.t('auth:code.label'));
    const code = await readSignInCode(email);
    const [response] = await Promise.all([
      this.page.waitForResponse('**/auth/verify'),
      codeField.fill(code),
    ]);
    await codeField.waitFor({ state: 'hidden' });
    return createAccount(await response.json());
  }

  /** Leaves the requests to `/api/v1<pathPrefix>` unanswered, to show a loading state. */
  async stallRequests(pathPrefix: string): Promise<void> {
    await this.page.route(matchApiPath(pathPrefix), () => undefined);
  }

  /** Answers the requests to `/api/v1<pathPrefix>` with a problem. */
  async failRequests(pathPrefix: string, status = 500, code = 'internal_error'): Promise<void> {
    await this.page.route(matchApiPath(pathPrefix), (route) =>
      route.fulfill({ status, json: { title: code, status, code } }),
    );
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string | RegExp): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getTab(name: string | RegExp): Locator {
    return this.page.getByRole('tab', { name, exact: true });
  }

  private async storeAtNextLaunch(key: string, value: unknown): Promise<void> {
    // An init script runs on every load; the marker stops it from undoing the app's own changes.
    await this.page.addInitScript(
      (item) => {
        if (location.protocol === 'http:' && !sessionStorage.getItem(item.marker)) {
          sessionStorage.setItem(item.marker, 'true');
          localStorage.setItem(item.key, item.json);
        }
      },
      { key, json: JSON.stringify(value), marker: randomUUID() },
    );
  }
}

function matchApiPath(pathPrefix: string): (url: URL) => boolean {
  return (url) => url.pathname.startsWith(`/api/v1${pathPrefix}`);
}
