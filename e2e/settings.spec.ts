import { getCurrentUser } from '@/src/api/generated/sdk';

import { expect, test } from './support';

const LIGHT_HEADING_COLOR = 'rgb(15, 23, 42)';
const DARK_HEADING_COLOR = 'rgb(248, 250, 252)';

test('Acceptance check 8: Dark persists after a restart, and System follows the OS', async ({
  page,
  app,
}) => {
  const heading = app.getHeading('Theme');
  await page.emulateMedia({ colorScheme: 'light' });
  await app.open('/settings');

  await page.getByText('Dark', { exact: true }).click();
  await expect(heading).toHaveCSS('color', DARK_HEADING_COLOR);
  await app.open('/settings');
  await expect(heading).toHaveCSS('color', DARK_HEADING_COLOR);

  await page.getByText('System', { exact: true }).click();
  await expect(heading).toHaveCSS('color', LIGHT_HEADING_COLOR);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(heading).toHaveCSS('color', DARK_HEADING_COLOR);
});

test("a language applies to the app and to the account's mail", async ({ page, app }) => {
  const { client } = await app.signIn();
  await app.open('/settings');

  await app.getButton(/^Language/).click();
  await page.getByRole('radio', { name: 'Русский' }).click();

  await expect(app.getHeading('Настройки')).toBeVisible();
  await expect.poll(async () => (await getCurrentUser({ client })).data.language).toBe('ru');
});

test('a crashed screen offers a way back', async ({ page, app }) => {
  await page.route('**/api/v1/operator', (route) => route.fulfill({ json: {} }));
  await app.open('/settings');
  await app.getButton(/^About/).click();

  await app.getButton('Go back').click();

  await expect(app.getHeading('Theme')).toBeVisible();
});
