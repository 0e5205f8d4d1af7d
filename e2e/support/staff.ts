import type { Cookie, Page } from '@playwright/test';

import { getRunEnvironment } from '../environment/runEnvironment';
import { readSignInCode } from './mail';
import { runOnce } from './runOnce';

type StaffRole = 'admin' | 'editor' | 'officer';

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

/** Opens a back office page as the seed data's member with `role`. Tests share that session. */
export async function openStaffPage(page: Page, role: StaffRole, path: string): Promise<void> {
  const email = `${role}@otklik.example`;
  const cookies = await runOnce(`staff session ${email}`, () => signInThroughPages(page, email));
  await page.context().addCookies(cookies);
  await page.goto(getRunEnvironment().serverUrl + path);
}
