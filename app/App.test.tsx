import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { palettes } from '@/src/constants/theme';
import { i18n } from '@/src/i18n';
import { readSettings, writeSettings } from '@/src/storage/settings';
import { pressButton, TEST_API_URL } from '@/testing';
import { createFakeServices } from '@/testing/fakes';

import { App } from './App';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

beforeEach(async () => {
  jest.mocked(hideSplashScreen).mockClear();
  await writeSettings({ ...(await readSettings()), theme: 'dark', tabs: ['Settings', 'Appeals'] });
});

test('the splash screen stays until a screen shows in the stored theme', async () => {
  render(<App services={createFakeServices()} apiUrl={TEST_API_URL} />);
  expect(hideSplashScreen).not.toHaveBeenCalled();

  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());

  expect(screen.getByText('Theme')).toHaveStyle({ color: palettes.dark.heading });
});

test('a start that fails to read the Keychain can be tried again', async () => {
  const services = createFakeServices();
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  render(<App services={services} apiUrl={TEST_API_URL} />);

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
});

test('a failure to read the settings is reported in the language of the phone', async () => {
  await i18n.changeLanguage('ru');
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('database is locked'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

  render(<App services={createFakeServices()} apiUrl={TEST_API_URL} />);

  expect(await screen.findByText('The app could not start')).toBeOnTheScreen();
});
