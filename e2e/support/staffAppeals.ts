import type { Locator, Page } from '@playwright/test';

import { openStaffPage } from './staff';

interface Answer {
  text: string;
  file?: Parameters<Locator['setInputFiles']>[0];
}

/** Takes a new appeal to the officer's office into review, and opens its answer form. */
export async function openAnswerForm(page: Page, appealId: string): Promise<void> {
  await openStaffPage(page, 'officer', `/admin/appeals/${appealId}`);
  await page.getByRole('button', { name: 'Register' }).click();
  await page.getByRole('button', { name: 'Take into review' }).click();
  await page.getByRole('link', { name: 'Answer', exact: true }).click();
  await page.waitForURL('**/answer');
}

/** Answers a new appeal through the back office's English pages. */
export async function answerAppeal(
  page: Page,
  appealId: string,
  { text, file = [] }: Answer,
): Promise<void> {
  await openAnswerForm(page, appealId);
  await page.getByLabel('Text of the answer').fill(text);
  await page.getByLabel('File').setInputFiles(file);
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('button', { name: 'Send answer' }).click();
  await page.getByText('The appeal is answered.').waitFor();
}
