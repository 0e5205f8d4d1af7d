import { signOutEverywhere } from '@/src/api/generated/sdk';
import { createZip } from '@/testing/createZip';

import { expect, test } from './support';
import { APPEAL_FIELDS, expectSingleAppeal, fileAppealThroughApi } from './support/appeals';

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
