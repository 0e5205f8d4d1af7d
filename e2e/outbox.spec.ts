import { signOutEverywhere } from '@/src/api/generated/sdk';

import { type Account, expect, test } from './support';
import { createPdfFile, expectSingleAppeal } from './support/appeals';

const FILES = [createPdfFile('Договор.pdf'), createPdfFile('Расчётный лист.pdf')];
const APPEALS_URL = '**/api/v1/appeals';
const UPLOAD_URL = '**/api/v1/appeals/*/attachments';

let account: Account;

test.beforeEach(async ({ appeals }) => {
  account = await appeals.openHub();
  await appeals.openForm();
  await appeals.fillForm(FILES);
});

test('a response lost after the commit leaves one appeal', async ({ page, app, appeals }) => {
  const firstResponseStatus = new Promise<number>((resolve) => {
    void page.route(
      APPEALS_URL,
      async (route) => {
        const response = await route.fetch();
        await route.abort('connectionreset');
        resolve(response.status());
      },
      { times: 1 },
    );
  });
  await appeals.submitForm();
  expect(await firstResponseStatus).toBe(201);
  const retryResponse = page.waitForResponse(APPEALS_URL);

  await app.open('/my-appeals');

  expect((await retryResponse).status()).toBe(200);
  await expectSingleAppeal(account, FILES);
});

test('an app closed between two uploads sends only the second again', async ({
  page,
  app,
  appeals,
}) => {
  let uploadCount = 0;
  await page.route(UPLOAD_URL, async (route) => {
    uploadCount += 1;
    if (uploadCount !== 2) {
      await route.continue();
    }
  });
  await appeals.submitForm();
  await expect.poll(() => uploadCount).toBe(2);

  await app.open('/my-appeals');

  await expect(app.getButton(/Submitted/)).toBeVisible();
  expect(uploadCount).toBe(3);
  await expectSingleAppeal(account, FILES);
});

for (const [requestName, url] of Object.entries({ upload: UPLOAD_URL, appeal: APPEALS_URL })) {
  test(`a proxy's 200 with HTML does not acknowledge an ${requestName}`, async ({
    page,
    app,
    appeals,
  }) => {
    const loginPage = { contentType: 'text/html', body: '<h1>Sign in to Wi-Fi</h1>' };
    await page.route(url, (route) => route.fulfill(loginPage), { times: 1 });
    await appeals.submitForm();
    await expect(page.getByRole('alert')).toContainText('Waiting for network');

    await app.getButton('Try now').click();

    await expect(app.getHeading('Appeal submitted')).toBeVisible();
    await expectSingleAppeal(account, FILES);
  });
}

test('an appeal whose session expired while offline is sent after signing in', async ({
  app,
  device,
  appeals,
}) => {
  await device.setOffline(true);
  await appeals.submitForm();
  await signOutEverywhere({ client: account.client });

  await device.setOffline(false);
  const renewedAccount = await app.completeSignIn(account.user.email);

  await expect(app.getHeading('Appeal submitted')).toBeVisible();
  await expectSingleAppeal(renewedAccount, FILES);
});

test.describe('with a second account on the phone', () => {
  let secondAccount: Account;

  test.beforeEach(async ({ page, app, device, appeals }) => {
    await device.setOffline(true);
    await appeals.submitForm();
    await app.open('/account');
    await app.getButton('Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await app.getTab('Appeals').click();
    await device.setOffline(false);
    await app.getButton('My Appeals').click();
    secondAccount = await app.completeSignIn();
    await app.getHeading('You have no appeals yet').waitFor();
  });

  test("the form has none of the first account's details", async ({ app, appeals }) => {
    await app.getButton('New appeal').click();

    await appeals.openForm();

    await expect(app.getField('Surname')).toHaveValue('');
  });

  test("the outbox sends only the second account's appeal", async ({ app, appeals }) => {
    await app.getButton('New appeal').click();
    await appeals.openForm();
    await appeals.fillForm();

    await appeals.submitForm();

    await expect(app.getHeading('Appeal submitted')).toBeVisible();
    await expectSingleAppeal(secondAccount, []);
  });

  test("the first account's appeal is sent when it signs in again", async ({ app }) => {
    await signOutEverywhere({ client: secondAccount.client });

    const firstAccount = await app.completeSignIn(account.user.email);

    await app.getButton('My Appeals').click();
    await expect(app.getButton(/Submitted/)).toBeVisible();
    await expectSingleAppeal(firstAccount, FILES);
  });
});
