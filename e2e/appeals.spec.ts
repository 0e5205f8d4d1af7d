import { listTopics } from '@/src/api/generated/sdk';

import { expect, test } from './support';
import { APPEAL_FIELDS, createPdfFile, expectSingleAppeal } from './support/appeals';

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

for (const type of ['serviceFamily', 'minors'] as const) {
  test(`the ${type} form opens with its own topic`, async ({ app, appeals }) => {
    const { client } = await appeals.openHub();
    const topic = (await listTopics({ client })).data.items.find(({ id }) => id === type)!;

    await appeals.openForm(type);

    await expect(app.getButton(`Topic: ${topic.title.en}`)).toBeVisible();
  });
}
