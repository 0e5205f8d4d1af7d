import { signOutEverywhere } from '@/src/api/generated/sdk';
import { createZip } from '@/testing/createZip';

import { expect, test } from './support';
import {
  APPEAL_FIELDS,
  createPdfFile,
  expectSingleAppeal,
  fileAppealThroughApi,
} from './support/appeals';

test('Acceptance check 1: a guest who taps General appeal sees Sign in', async ({ app }) => {
  await app.open();

  await app.getTab('Appeals').click();
  await app.getButton('General appeal').click();

  await expect(app.getHeading('Sign in')).toBeVisible();
});

test('Acceptance check 2: an appeal with two PDF files gets a number and is listed as submitted', async ({
  page,
  app,
  appeals,
}) => {
  const account = await appeals.openHub();
  const files = [createPdfFile('Жалоба №1 (копия).PDF'), createPdfFile('scan.pdf')];
  await appeals.openForm();
  await appeals.fillForm(files);

  await appeals.submitForm();

  await expect(app.getHeading('Appeal submitted')).toBeVisible();
  const { registrationNo } = await expectSingleAppeal(account, files);
  await expect(page.getByText(registrationNo)).toBeVisible();
  await app.getButton('Go to My Appeals').click();
  await expect(app.getButton(new RegExp(registrationNo))).toContainText('Submitted');
});

test('Acceptance check 3: an appeal submitted in airplane mode is sent once after reconnecting', async ({
  page,
  app,
  device,
  appeals,
}) => {
  const account = await appeals.openHub();
  const files = [createPdfFile('scan.pdf')];
  await appeals.openForm();
  await appeals.fillForm(files);
  await device.setOffline(true);
  await appeals.submitForm();
  await app.getButton('Go to My Appeals').click();
  await expect(page.getByText('Sending', { exact: true })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Waiting for network');

  await device.setOffline(false);

  await expect(app.getButton(/Submitted/)).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await expectSingleAppeal(account, files);
});

test('Acceptance check 4: a 9-digit tax ID shows an error and keeps Submit disabled', async ({
  page,
  app,
  appeals,
}) => {
  await appeals.openHub();
  await appeals.openForm('entrepreneur');
  await appeals.fillForm();
  await app.getField('Company name').fill('ООО «Ромашка»');
  await app.getField('Tax ID').fill('0200 000 001');
  await expect(app.getButton('Submit')).toBeEnabled();

  await app.getField('Tax ID').fill('020000000');

  await expect(page.getByRole('alert')).toHaveText('A tax ID has 10 or 12 digits');
  await expect(app.getButton('Submit')).toBeDisabled();
});

test('a guest signs in and files an appeal by roles and labels alone', async ({ app, appeals }) => {
  await app.open('/appeals');
  await app.getButton('General appeal').click();
  await app.completeSignIn();

  await appeals.fillForm([createPdfFile('scan.pdf')]);
  await appeals.submitForm();

  await expect(app.getHeading('Appeal submitted')).toBeVisible();
});

test('an extremism report needs no recipient', async ({ page, app, appeals }) => {
  const account = await appeals.openHub();
  await appeals.openForm('extremism');
  await app.getField('Link or location').fill('example.org/post?id=1');
  await app.getField('Appeal text').fill(APPEAL_FIELDS.text);
  await app.getField('Surname').fill(APPEAL_FIELDS.surname);
  await app.getField('Given name').fill(APPEAL_FIELDS.givenName);
  await app.getField('Postal address').fill(APPEAL_FIELDS.postalAddress);
  await page.getByRole('checkbox').check();

  await appeals.submitForm();

  await expect(app.getHeading('Appeal submitted')).toBeVisible();
  expect(await expectSingleAppeal(account, [])).toMatchObject({
    type: 'extremism',
    linkOrLocation: 'example.org/post?id=1',
  });
});

test('a draft and its file survive a restart', async ({ app, appeals }) => {
  const account = await appeals.openHub();
  const buffer = createZip(['word/document.xml', '[Content_Types].xml']);
  const files = [{ name: 'Заявление.docx', mimeType: 'application/octet-stream', buffer }];
  await appeals.openForm();
  await appeals.fillForm(files);

  await app.open('/my-appeals');
  await app.getButton('Continue').click();
  await appeals.submitForm();

  await expect(app.getHeading('Appeal submitted')).toBeVisible();
  await expectSingleAppeal(account, files);
});

test('a form whose session expires comes back filled in after signing in', async ({
  app,
  device,
  appeals,
}) => {
  const account = await appeals.openHub();
  await appeals.openForm();
  await device.setOffline(true);
  await app.getField('Appeal text').fill(APPEAL_FIELDS.text);
  await signOutEverywhere({ client: account.client });

  await device.setOffline(false);
  await app.getHeading('Sign in').waitFor();
  await app.completeSignIn(account.user.email);

  await expect(app.getField('Appeal text')).toHaveValue(APPEAL_FIELDS.text);
});

test('the form is filled in offline from what was cached at sign-in', async ({
  app,
  device,
  appeals,
}) => {
  await appeals.openHub();
  const countPinnedQueries = async () =>
    (await device.listFilePaths()).filter((path) => path.includes('pinned')).length;
  await expect.poll(countPinnedQueries).toBeGreaterThanOrEqual(3);
  await device.setOffline(true);
  await app.open('/appeals');

  await appeals.openForm();
  await appeals.fillForm();

  await expect(app.getButton('Submit')).toBeEnabled();
});

test('My Appeals opens offline after a restart', async ({ app, device }) => {
  const { registrationNo } = await fileAppealThroughApi(await app.signIn());
  await app.open('/appeals');
  await app.getButton('Open: 1').click();
  await app.getButton(new RegExp(registrationNo)).waitFor();

  await device.setOffline(true);
  await app.open('/my-appeals');

  await expect(app.getButton(new RegExp(registrationNo))).toBeVisible();
});
