import type { Page } from '@playwright/test';

import { defineStaffScenes, openStaffPage } from '../support';

const REPLY_TEXT =
  'Ваше обращение рассмотрено, доводы подтвердились.\n\nРуководителю организации внесено ' +
  'представление. Его исполнение находится на контроле прокуратуры.';

async function openFirstAppeal(page: Page, status: string) {
  await openStaffPage(page, 'officer', `/admin/appeals?status=${status}`);
  await page.getByRole('table').getByRole('link').first().click();
  await page.waitForURL(/appeals\/[\w-]+$/);
}

async function openAction(page: Page, status: string, action: string) {
  await openFirstAppeal(page, status);
  await page.goto(`${page.url()}/${action}`);
}

async function submitAnswer(page: Page, fileContent: string) {
  await page.getByRole('textbox').fill(REPLY_TEXT);
  await page.locator('[name="file"]').setInputFiles({
    name: 'Представление об устранении нарушений.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(fileContent),
  });
  await page.getByRole('main').locator('button').click();
  await page.locator('[data-unsaved]').first().waitFor({ state: 'attached' });
  await page.waitForLoadState();
}

defineStaffScenes('staff-appeals', {
  queue: ({ page }) => openStaffPage(page, 'officer', '/admin/appeals'),
  'queue-no-results': ({ page }) =>
    openStaffPage(page, 'officer', '/admin/appeals?scope=all&query=0'),
  new: ({ page }) => openFirstAppeal(page, 'submitted'),
  'in-review': ({ page }) => openFirstAppeal(page, 'inReview'),
  answered: ({ page }) => openFirstAppeal(page, 'answered'),
  redirected: ({ page }) => openFirstAppeal(page, 'redirected'),
  reassign: ({ page }) => openAction(page, 'inReview', 'reassign'),
  extend: ({ page }) => openAction(page, 'registered', 'extend'),
  retract: ({ page }) => openAction(page, 'answered', 'retract'),
  print: ({ page }) => openAction(page, 'answered', 'print'),
  letter: ({ page }) => openAction(page, 'answered', 'letter'),

  redirect: async ({ page }) => {
    await openAction(page, 'inReview', 'redirect');
    await page.getByRole('combobox').fill('калин');
    await page.getByRole('listbox').waitFor();
    await page.keyboard.press('ArrowDown');
  },

  'answer-refused-file': async ({ page }) => {
    await openAction(page, 'inReview', 'answer');
    await submitAnswer(page, '<html></html>');
  },

  'answer-preview': async ({ page }) => {
    await openAction(page, 'inReview', 'answer');
    await submitAnswer(page, '%PDF-1.7\n');
  },

  'answer-session-expired': async ({ page }) => {
    await openAction(page, 'inReview', 'answer');
    await page.context().clearCookies();
    await submitAnswer(page, '%PDF-1.7\n');
  },
});
