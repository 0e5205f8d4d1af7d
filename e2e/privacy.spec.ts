import { readFile } from 'node:fs/promises';

import { deleteAccount, signOutEverywhere } from '@/src/api/generated/sdk';
import { listZipEntryNames } from '@/src/features/attachments/rules/zipEntries';

import { type Account, type AppContext, expect, signInOnAnotherPhone, test } from './support';
import type { AppealDriver } from './support/AppealDriver';
import { createPdfFile, fileAppealThroughApi } from './support/appeals';

type Phone = Omit<AppContext, 't'>;

/** Returns the stored values and the file paths that name the account. */
async function listLocalData({ page, device }: Phone, { user }: Account) {
  const entries = await page.evaluate(() => Object.entries(localStorage).map(String));
  return [...entries, ...(await device.listFilePaths())].filter(
    (text) => text.includes(user.id) || text.includes(user.email),
  );
}

async function createDraftWithFile({ app }: Phone, appeals: AppealDriver) {
  await appeals.openForm();
  await appeals.attachFiles([createPdfFile('scan.pdf')]);
  await app.getButton('Back').click();
}

async function confirmDeletion({ page, app }: Phone) {
  await app.open('/account');
  await app.getButton('Delete account').click();
  await app.getHeading('What stays').waitFor();
  await app.getButton('Delete account').click();
  await app.getButton('Delete permanently').click();
  await page.getByText('Account deleted').waitFor();
}

test('the export saves an archive with the appeal and its file', async ({ page, app, appeals }) => {
  await appeals.openHub();
  await appeals.openForm();
  await appeals.fillForm([createPdfFile('scan.pdf')]);
  await Promise.all([
    page.waitForResponse(
      (response) => response.url().endsWith('/v1/appeals') && response.status() === 201,
    ),
    appeals.submitForm(),
  ]);
  await app.open('/account');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.getButton(/^Export my data/).click(),
  ]);

  expect(listZipEntryNames(new Uint8Array(await readFile(await download.path())))).toEqual([
    'My data.pdf',
    'data.json',
    expect.stringMatching(/^Appeals\/[\d-]+\/Appeal [\d-]+\.pdf$/),
    expect.stringMatching(/^Appeals\/[\d-]+\/Files\/01 scan\.pdf$/),
  ]);
});

test('signing out on all devices ends the session of another phone', async ({ page, app }) => {
  const { client } = await signInOnAnotherPhone(await app.signIn());

  await signOutEverywhere({ client });
  await app.open('/appeals');

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(app.getField('E-mail')).toBeVisible();
});

test("a deletion clears the phone's data", async ({ page, app, device, appeals }) => {
  const account = await appeals.openHub();
  const phone = { page, app, device };
  await createDraftWithFile(phone, appeals);

  await confirmDeletion(phone);

  await expect.poll(() => listLocalData(phone, account)).toEqual([]);
});

test("a deletion on another phone clears this one's data", async ({
  page,
  app,
  device,
  appeals,
}) => {
  const account = await appeals.openHub();
  const phone = { page, app, device };
  await createDraftWithFile(phone, appeals);
  expect(await listLocalData(phone, account)).toContainEqual(expect.stringMatching(/^durable\//));
  const { client } = await signInOnAnotherPhone(account);

  await deleteAccount({ client });
  await app.open('/more');

  await expect.poll(() => listLocalData(phone, account)).toEqual([]);
});

test('a new account on the address of a deleted one has no appeals', async ({
  page,
  app,
  device,
  appeals,
}) => {
  const account = await appeals.openHub();
  await fileAppealThroughApi(account);
  await confirmDeletion({ page, app, device });

  await app.getTab('More').click();
  await app.getButton('Sign in').click();
  await app.completeSignIn(account.user.email);
  await app.open('/my-appeals');

  await expect(page.getByText('You have no appeals yet')).toBeVisible();
});
