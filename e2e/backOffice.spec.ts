import type { Page } from '@playwright/test';

import { getAppeal } from '@/src/api/generated/sdk';

import { expect, openStaffPage, readSignInCode, signInThroughApi, test } from './support';
import { createPdfFile, fileAppealThroughApi } from './support/appeals';
import { answerAppeal, openAnswerForm } from './support/staffAppeals';

const REPLY_TEXT = 'Доводы <b>подтвердились</b> & "меры" приняты.\n\nВторой абзац.';

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

async function typeAnswer(page: Page) {
  const appeal = await fileAppealThroughApi(await signInThroughApi());
  await openAnswerForm(page, appeal.id);
  await page.getByLabel('Text of the answer').fill(REPLY_TEXT);
}

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('an officer answers an appeal with a file', async ({ page }) => {
    const account = await signInThroughApi();
    const { id } = await fileAppealThroughApi(account);

    await answerAppeal(page, id, { text: REPLY_TEXT, file: createPdfFile('Ответ №1.pdf') });

    const { reply } = (await getAppeal({ client: account.client, path: { id } })).data;
    expect(reply).toMatchObject({ text: REPLY_TEXT, attachment: { fileName: 'Ответ №1.pdf' } });
  });
});

test('a typed answer survives an expired sign-in', async ({ page }) => {
  // No other test signs this officer in, so the newest code is this test's.
  const email = 'belozerov@otklik.example';
  await typeAnswer(page);
  await page.context().clearCookies();

  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code from the e-mail').fill(await readSignInCode(email));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Back to editing' }).click();

  await expect(page.getByLabel('Text of the answer')).toHaveValue(REPLY_TEXT);
});

test('leaving a typed answer asks first', async ({ page }) => {
  await typeAnswer(page);
  const dismissal = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());

  await page.getByRole('link', { name: 'Cancel' }).click({ noWaitAfter: true });
  await dismissal;

  await expect(page.getByLabel('Text of the answer')).toHaveValue(REPLY_TEXT);
});

test('a file over the limit is refused before it is uploaded', async ({ page }) => {
  await typeAnswer(page);
  const field = page.getByLabel('File');

  await field.setInputFiles({ ...createPdfFile('scan.pdf'), buffer: Buffer.alloc(10_485_761) });

  await expect(field).toHaveJSProperty('validationMessage', 'Choose a file of at most 10 MB.');
});

test('an office is chosen by keyboard from a few typed words', async ({ page }) => {
  await openStaffPage(page, 'admin', '/admin/staff/new');
  const field = page.getByRole('combobox', { name: 'Office' });

  await field.fill('края камчат');
  await page.getByRole('listbox').waitFor();
  await field.press('ArrowDown');
  await field.press('Enter');

  await expect(field).toHaveValue('Прокуратура Камчатского края [R41]');
});

test('the back link returns to the queue with its filter', async ({ page }) => {
  await openStaffPage(page, 'officer', '/admin/appeals?status=answered');
  await page.getByRole('table').getByRole('link').first().click();
  await page.waitForURL('**/admin/appeals/*');

  await page.getByRole('main').getByRole('link', { name: 'Appeals' }).click();

  await expect(page.getByLabel('Status')).toHaveValue('answered');
});

test('the menu opens a section on a narrow screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openStaffPage(page, 'admin', '/admin');

  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('link', { name: 'Audit log' }).click();

  await expect(page.getByRole('heading', { name: 'Audit log' })).toBeVisible();
});
