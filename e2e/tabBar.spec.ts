import { expect, test } from './support';

test('a new installation has five tabs, with More last', async ({ page, app }) => {
  await app.open();

  await expect(page.getByRole('tab')).toContainText([
    'News',
    'Appeals',
    'Contacts',
    'Register',
    'More',
  ]);
});

test('More lists each section that is not in the tab bar', async ({ page, app }) => {
  await app.setSettings({ tabs: ['Appeals', 'Quiz'] });

  await app.open('/more');

  await expect(page.getByRole('button')).toContainText([
    'News',
    'Contacts',
    'Register',
    'Document Library',
    'Sample Documents',
    'Favorites',
    'Settings',
  ]);
  await expect(app.getButton(/^(Appeals|Quiz)/)).toHaveCount(0);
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
