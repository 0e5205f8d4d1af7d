import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, openStaffPage, test } from './support';
import {
  expectLoadedImage,
  findDocument,
  getSeedNewsItem,
  saveFavorite,
  SEED_NEWS_TITLE,
  SEED_SAMPLE_TITLE,
  swipeElement,
} from './support/content';

async function publishFile(editorPage: Page, name: string) {
  await editorPage
    .locator('[name="file"]')
    .setInputFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(`%PDF-1.4 ${name}`) });
  await editorPage.locator('button[value="publish"]').click();
  await editorPage.getByText(name).waitFor();
}

test('Acceptance check 6: a starred news item opens from Favorites offline', async ({
  page,
  app,
  device,
  t,
}) => {
  await app.open();
  await page.getByRole('button', { name: SEED_NEWS_TITLE }).click();
  await saveFavorite(page, t);

  await device.setOffline(true);
  await app.open('/favorites');
  await page.getByRole('button', { name: SEED_NEWS_TITLE }).click();

  await expect(page.getByText('Черновик сохраняется сам.')).toBeVisible();
  await app.getButton('Photo 3 of 4').click();
  await expectLoadedImage(page.getByRole('img', { name: 'Photo 3 of 4' }).last());
});

test('with no favorites, a hint names the star', async ({ page, app }) => {
  await app.open('/favorites');

  await expect(page.getByText('Tap the star on a news item')).toBeVisible();
});

test("a favorite's photo is saved to the gallery offline", async ({ page, app, device, t }) => {
  await app.open(`/news/${(await getSeedNewsItem()).id}`);
  await saveFavorite(page, t);
  await device.setOffline(true);

  await app.getButton('Photo 1 of 4').click();
  await app.getButton('Download to gallery').click();

  await expect(page.getByText('1 file saved to the gallery')).toBeVisible();
});

test('a starred sample opens offline after Clear cache', async ({ page, app, device, t }) => {
  await app.open(`/documents/${(await findDocument(SEED_SAMPLE_TITLE)).id}`);
  await saveFavorite(page, t);
  await device.setOffline(true);
  await app.open('/settings');
  await app.getButton(/^Clear cache/).click();
  await app.getButton('Clear').click();
  await page.getByText(t('settings:cache.cleared')).waitFor();

  await app.open('/favorites');
  await page.getByText('Samples', { exact: true }).click();
  await page.getByRole('button', { name: SEED_SAMPLE_TITLE }).click();
  await app.getButton('Open document').click();

  await expect
    .poll(() => device.getActivity())
    .toMatchObject({ openedDocuments: [{ title: SEED_SAMPLE_TITLE }] });
});

test('Undo restores a swiped-away favorite with its files, offline', async ({
  page,
  app,
  device,
  t,
}) => {
  await app.open(`/news/${(await getSeedNewsItem()).id}`);
  await saveFavorite(page, t);
  await device.setOffline(true);
  await app.open('/favorites');
  const row = page.getByRole('button', { name: SEED_NEWS_TITLE });

  await swipeElement(row, -160, 0);
  await expect(app.getHeading('Nothing here yet')).toBeVisible();
  await page.getByLabel('Removed from Favorites. Undo').click();

  await expect(row).toContainText('Saved offline');
});

test('starring on a full disk says so and leaves the star empty', async ({ page, app, device }) => {
  await app.open(`/news/${(await getSeedNewsItem()).id}`);
  await device.configure({ isDiskFull: true });

  await app.getButton('Add to Favorites').click();

  await expect(page.getByText('There is no space left on the phone')).toBeVisible();
  await expect(app.getButton('Add to Favorites')).toBeVisible();
});

test('an item starred offline reads as not saved until a reconnect saves it', async ({
  page,
  app,
  device,
}) => {
  await app.open(`/news/${(await getSeedNewsItem()).id}`);
  await app.getHeading(SEED_NEWS_TITLE).waitFor();
  await device.setOffline(true);
  await app.getButton('Add to Favorites').click();
  await expect(page.getByText('Not saved offline')).toBeVisible();

  await device.setOffline(false);

  await expect(page.getByText('Saved offline', { exact: true })).toBeVisible();
});

test('the next launch fetches a favorite whose file the editor has replaced', async ({
  page,
  context,
  app,
  device,
  t,
}) => {
  const title = `Памятка ${randomUUID()}`;
  const editorPage = await context.newPage();
  await openStaffPage(editorPage, 'editor', '/admin/documents/new');
  await editorPage.locator('[name="title"]').fill(title);
  await editorPage.locator('[name="categoryId"]').selectOption({ index: 1 });
  await publishFile(editorPage, 'first.pdf');
  await app.open(`/documents/${(await findDocument(title)).id}`);
  await saveFavorite(page, t);

  await publishFile(editorPage, 'second.pdf');
  await app.open();

  await expect
    .poll(() => device.listFilePaths())
    .toContainEqual(expect.stringMatching(/^durable\/favorites\/.+\/second\.pdf$/));
});
