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

test('Acceptance check 9: removing one of 3 tabs is blocked with a message', async ({
  page,
  app,
}) => {
  await app.setSettings({ tabs: ['Appeals', 'Settings'] });
  await app.open('/settings/tabs');

  await app.getButton('Remove Appeals').click();

  await expect(page.getByText('Keep at least 3 tabs')).toBeVisible();
  await app.getButton('Back').click();
  await expect(page.getByRole('tab')).toContainText(['Appeals', 'Settings', 'More']);
});

test('dragging a tab reorders the tab bar', async ({ page, app }) => {
  await app.setSettings({ tabs: ['Appeals', 'Settings'] });
  await app.open('/settings/tabs');
  const handles = app.getButton(/^Reorder/);
  const target = await handles.last().evaluate((handle) => handle.getBoundingClientRect().toJSON());

  await handles.first().hover();
  await page.mouse.down();
  // The row grows once the long press has picked it up.
  await expect
    .poll(async () => (await handles.first().boundingBox())?.width)
    .toBeGreaterThan(target.width);
  await page.mouse.move(target.x + target.width / 2, target.bottom, { steps: 20 });
  await page.mouse.up();

  await expect(handles.first()).toHaveAccessibleName('Reorder Settings');
  await app.getButton('Back').click();
  await expect(page.getByRole('tab')).toContainText(['Settings', 'Appeals', 'More']);
});

test('removing the Settings tab leaves the person in the editor', async ({ page, app }) => {
  await app.setSettings({ tabs: ['Appeals', 'Settings'] });
  await app.open('/settings');
  await app.getButton(/^Tab bar/).click();

  await app.getButton('Add Quiz').click();
  await app.getButton('Remove Settings').click();

  await expect(app.getButton('Add Settings')).toBeVisible();
  await app.getButton('Back').click();
  await expect(page.getByRole('tab')).toContainText(['Appeals', 'Quiz', 'More']);
});

test('a deep link selects the tab of a section in the tab bar', async ({ app }) => {
  await app.setSettings({ tabs: ['Appeals', 'Settings'] });

  await app.open('/settings');

  await expect(app.getTab('Settings')).toHaveAttribute('aria-selected', 'true');
});

test('a deep link opens a section outside the tab bar above the tabs', async ({ app }) => {
  await app.open('/settings');
  await expect(app.getHeading('Settings')).toBeVisible();

  await app.getButton('Back').click();

  await expect(app.getTab('More')).toBeVisible();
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
