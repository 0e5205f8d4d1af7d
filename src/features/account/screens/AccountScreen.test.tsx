import { screen, waitFor } from '@testing-library/react-native';

import { readStoredSession } from '@/src/api';
import { countUnsentAppeals } from '@/src/features/appeals';
import {
  installFakeApi,
  pressButton,
  renderScreens,
  TEST_API_URL,
  TEST_USER,
  typeText,
} from '@/testing';

import { accountScreens } from '..';

jest.mock('@/src/features/appeals', () => ({ countUnsentAppeals: jest.fn() }));

async function renderAccount() {
  jest.mocked(countUnsentAppeals).mockResolvedValue({ outboxCount: 1, draftCount: 2 });
  installFakeApi({ 'GET /me': () => ({ data: TEST_USER }) });
  const { services } = await renderScreens(
    accountScreens,
    { name: 'Account' },
    { user: TEST_USER },
  );
  services.sourceFiles.setContent(`${TEST_API_URL}/api/v1/me/export`, 'archive');
  return services;
}

async function confirmDeletion() {
  await pressButton('Delete account');
  await screen.findByText(/no office will receive it/);
  await pressButton('Delete account');
  await pressButton('Delete permanently');
}

test('the sign-out dialog warns of unsent appeals and drafts', async () => {
  await renderAccount();

  await pressButton('Sign out');

  expect(await screen.findByText('1 unsent appeal, 2 drafts')).toBeOnTheScreen();
});

test('signing out works when the server cannot be reached', async () => {
  const { secureStorage } = await renderAccount();

  await pressButton('Sign out');
  await pressButton('Sign out');

  await waitFor(async () => expect(await readStoredSession(secureStorage)).toBeNull());
});

test('a failed sign-out on all devices is shown and keeps the session', async () => {
  const { secureStorage } = await renderAccount();

  await pressButton('Sign out on all devices');
  await pressButton('Sign out');

  expect(await screen.findByText(/internet connection/)).toBeOnTheScreen();
  expect(await readStoredSession(secureStorage)).not.toBeNull();
});

test('an export saves the archive and keeps no cached copy', async () => {
  const { device, fileStorage } = await renderAccount();

  await pressButton(/^Export my data/);

  await screen.findByText('Archive saved');
  expect(device.activity.exportedFiles).toMatchObject([{ mimeType: 'application/zip' }]);
  expect(await fileStorage.listFiles('cache/')).toEqual([]);
});

test('an export on a full disk says that there is no space', async () => {
  const { device } = await renderAccount();
  device.updateSettings({ isDiskFull: true });

  await pressButton(/^Export my data/);

  expect(await screen.findByText(/no space left/)).toBeOnTheScreen();
});

test('the account cannot be deleted during an export', async () => {
  const { fileStorage } = await renderAccount();
  jest.spyOn(fileStorage, 'downloadFile').mockReturnValue(new Promise(() => undefined));
  await pressButton(/^Export my data/);

  await pressButton('Delete account');

  await screen.findByText(/no office will receive it/);
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test('an export that failed on the previous screen is shown before a deletion', async () => {
  const { device } = await renderAccount();
  device.updateSettings({ isDiskFull: true });
  await pressButton(/^Export my data/);

  await pressButton('Delete account');

  await screen.findByText(/no office will receive it/);
  expect(await screen.findByText('The archive was not saved')).toBeVisible();
});

test('a changed display name is shown', async () => {
  await renderAccount();
  installFakeApi({ 'PATCH /me': () => ({ data: { ...TEST_USER, displayName: 'Фемида' } }) });
  await pressButton(new RegExp(TEST_USER.displayName));

  await typeText('Display name', 'Фемида');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Фемида$/ })).toBeOnTheScreen();
});

test('a confirmed deletion clears the local files', async () => {
  const { fileStorage } = await renderAccount();
  await fileStorage.writeText('durable/favorites/law.pdf', 'favorite');
  installFakeApi({ 'DELETE /me': () => ({ status: 204 }) });

  await confirmDeletion();

  await waitFor(async () => expect(await fileStorage.listFiles('durable/')).toEqual([]));
});

test('a deletion that the server did not confirm keeps the local files', async () => {
  const { fileStorage } = await renderAccount();
  await fileStorage.writeText('durable/favorites/law.pdf', 'favorite');

  await confirmDeletion();

  expect(await screen.findByText(/internet connection/)).toBeOnTheScreen();
  expect(await fileStorage.listFiles('durable/')).toHaveLength(1);
});
