import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { readSettings } from '@/src/storage/settings';
import { pressButton, pressControl, renderScreens } from '@/testing';
import { createFakeServices } from '@/testing/fakes';
import { createFakeImageCache } from '@/testing/fakes/fakeSystemServices';
import { setFontScale } from '@/testing/setFontScale';

import { SettingsScreen } from './SettingsScreen';

async function renderSettings(services = createFakeServices()) {
  services.imageCache = createFakeImageCache(1024);
  await services.fileStorage.writeText('cache/documents/law.pdf', 'x'.repeat(2048));
  await services.fileStorage.writeText('durable/accounts/1/scan.pdf', 'draft');
  await services.fileStorage.writeText('durable/favorites/law.pdf', 'favorite');
  await renderScreens(
    [{ name: 'Settings', component: SettingsScreen, titleKey: 'common:appName' }],
    { name: 'Settings' },
    { services },
  );
  await screen.findByRole('button', { name: /^Clear cache, 3\sKB$/ });
  return services;
}

async function clearCache() {
  await pressButton(/^Clear cache/);
  await pressButton('Clear');
  return screen.findByRole('button', { name: /^Clear cache, 0\sB$/ });
}

test('Clear cache deletes the cached files', async () => {
  const { fileStorage } = await renderSettings();

  await clearCache();

  expect(await fileStorage.listFiles('cache/')).toEqual([]);
});

test('Clear cache keeps drafts and favorites', async () => {
  const { fileStorage } = await renderSettings();

  await clearCache();

  expect(await fileStorage.listFiles('durable/')).toHaveLength(2);
});

test('at 200% text the theme is chosen from pills', async () => {
  setFontScale(2);
  await renderSettings();

  await pressControl('radio', 'Dark');

  expect(await screen.findByRole('radio', { name: 'Dark', checked: true })).toBeOnTheScreen();
});

test('switching notifications off is stored', async () => {
  await renderSettings();

  fireEvent(screen.getByLabelText('Notifications'), 'valueChange', false);

  expect((await readSettings()).notifications).toBe(false);
});

test('notifications that the OS blocks get a link to its settings', async () => {
  await renderSettings(createFakeServices({ notificationPermission: 'denied' }));

  expect(await screen.findByRole('button', { name: /^Open .*settings$/i })).toBeOnTheScreen();
});

test('a setting that cannot be stored shows a message', async () => {
  await renderSettings();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  fireEvent(screen.getByLabelText('Notifications'), 'valueChange', false);

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});
