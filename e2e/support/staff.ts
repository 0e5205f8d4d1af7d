import type { Cookie, Page } from '@playwright/test';

import { getRunEnvironment } from '../environment/runEnvironment';
import { readSignInCode } from './mail';
import { runOnce } from './runOnce';

/** The local part of a seed member's address. `sopkin` is the officer in Kamchatka. */
type StaffLogin = 'admin' | 'editor' | 'officer' | 'sopkin';

async function submitField(page: Page, name: string, value: string): Promise<void> {
  const field = page.locator(`input[name="${name}"]:visible`);
  await field.fill(value);
  await field.press('Enter');
}

async function signInThroughPages(page: Page, email: string): Promise<Cookie[]> {
  await page.goto(`${getRunEnvironment().serverUrl}/admin/sign-in`);
  await submitField(page, 'email', email);
  await submitField(page, 'code', await readSignInCode(email));
  await page.waitForURL((url) => !url.pathname.includes('/sign-in'));
  return page.context().cookies();
}

/** Opens a back office page as a member of the seed data. Tests share that session. */
export async function openStaffPage(page: Page, login: StaffLogin, path: string): Promise<void> {
  const email = `${login}@otklik.example`;
  const cookies = await runOnce(`staff session ${email}`, () => signInThroughPages(page, email));
  await page.context().addCookies(cookies);
  await page.goto(getRunEnvironment().serverUrl + path);
}
