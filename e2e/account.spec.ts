import { getCurrentUser } from '@/src/api/generated/sdk';

import { type Account, expect, test } from './support';

/** Resolves to the status that the account's token now gets from the server. */
function getSessionStatus({ client }: Account): Promise<number> {
  return getCurrentUser({ client }).then(
    (response) => response.status,
    (error) => error.status,
  );
}

for (const rowName of ['Sign out', 'Sign out on all devices']) {
  test(`"${rowName}" ends the session on the phone and on the server`, async ({ page, app }) => {
    const account = await app.signIn();
    await app.open('/more');
    await app.getButton('Account').click();

    await app.getButton(rowName).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

    await expect(app.getButton('Sign in')).toBeVisible();
    await expect.poll(() => getSessionStatus(account)).toBe(401);
  });
}

test('signing out leaves no stored response of the account', async ({ page, app, device }) => {
  const { user } = await app.signIn();
  const listAccountPaths = async () =>
    (await device.listFilePaths()).filter((path) => path.includes(user.id));
  await app.open('/appeals');
  await expect.poll(listAccountPaths).not.toEqual([]);
  await app.open('/account');

  await app.getButton('Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(listAccountPaths).toEqual([]);
});
