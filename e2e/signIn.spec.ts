import { signOutEverywhere } from '@/src/api/generated/sdk';

import { createEmailAddress, expect, readSignInCode, test } from './support';

test('a guest who follows a private deep link lands on it after signing in', async ({ app }) => {
  await app.open('/account');

  await app.completeSignIn();

  await expect(app.getButton('Sign out on all devices')).toBeVisible();
});

test('the code screen and its destination survive a restart', async ({ app }) => {
  const email = createEmailAddress();
  await app.open('/account');
  await app.requestCode(email);

  await app.open('/');
  await app.getField('Code from the e-mail').fill(await readSignInCode(email));

  await expect(app.getButton('Sign out on all devices')).toBeVisible();
});

test('the first code still works after going back and asking again within a minute', async ({
  app,
}) => {
  const email = createEmailAddress();
  await app.open('/account');
  await app.requestCode(email);

  await app.getButton('Back').click();
  await app.completeSignIn(email);

  await expect(app.getButton('Sign out on all devices')).toBeVisible();
});

test('the session survives a restart with no network', async ({ app, device }) => {
  await app.open('/account');
  await app.completeSignIn();

  await device.setOffline(true);
  await app.open('/more');

  await expect(app.getButton('Account')).toBeVisible();
});

test('a session that ended on another phone opens Sign in', async ({ page, app }) => {
  const { client } = await app.signIn();
  await signOutEverywhere({ client });

  await app.open('/more');

  await expect(page.getByRole('alert')).toContainText('Your session has ended');
});
