import { readFile } from 'node:fs/promises';

import { expect, test } from './support';
import { findDocument, SEED_DOCUMENT_TITLE, SEED_SAMPLE_TITLE } from './support/content';

test('a document opens from the category tree', async ({ page, app, device }) => {
  await app.open('/library');

  await app.getButton('Памятки').click();
  await app.getButton('Труд и зарплата').click();
  await page.getByRole('button', { name: SEED_DOCUMENT_TITLE }).click();
  await app.getButton('Open document').click();

  await expect
    .poll(() => device.getActivity())
    .toMatchObject({ openedDocuments: [{ title: SEED_DOCUMENT_TITLE }] });
});

test('a search finds a title in any category, word order and case', async ({ page, app }) => {
  await app.open('/samples');

  await page.getByRole('searchbox').fill(' ОТОПЛ жалоба');

  await expect(app.getButton(/Жалоба/)).toHaveText([/Жалоба на отсутствие отопления/]);
});

test('Download saves the bytes that the server holds', async ({ page, app }) => {
  const { id, fileUrl } = await findDocument(SEED_SAMPLE_TITLE);
  await app.open(`/documents/${id}`);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.getButton(/^Download/).click(),
  ]);

  const response = await page.request.get(fileUrl);
  expect(await readFile(await download.path())).toEqual(await response.body());
});

test('a guest starts an appeal from a sample, and finds its text after signing in', async ({
  page,
  app,
}) => {
  const { id, appealText } = await findDocument(SEED_SAMPLE_TITLE);
  await app.open(`/documents/${id}`);

  await app.getButton('Start an appeal').click();
  await app.completeSignIn();

  await expect(page.locator('textarea').first()).toHaveValue(String(appealText));
});
