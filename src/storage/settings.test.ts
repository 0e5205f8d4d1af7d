import AsyncStorage from '@react-native-async-storage/async-storage';

import { readSettings } from './settings';
import { SETTINGS_KEY } from './storageKeys';

test('a new installation has the four default tabs', async () => {
  expect((await readSettings()).tabs).toEqual(['News', 'Appeals', 'Contacts', 'Register']);
});

test('an unknown value resets only its own setting', async () => {
  await AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify({ theme: 'sepia', language: 'ru' }));

  expect(await readSettings()).toMatchObject({ theme: 'system', language: 'ru' });
});

test('malformed JSON gives the default settings', async () => {
  await AsyncStorage.setItem(SETTINGS_KEY, '{"theme":"da');

  expect(await readSettings()).toMatchObject({ theme: 'system', notifications: true });
});
