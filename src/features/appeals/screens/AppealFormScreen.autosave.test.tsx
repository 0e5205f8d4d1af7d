import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { pressButton, TEST_USER, typeText } from '@/testing';
import { openAppealForm, openDraft } from '@/testing/appeals/openAppealForm';
import { installAppealsApi, renderAppealScreens } from '@/testing/appeals/renderAppealScreens';
import { createTestAppeal } from '@/testing/appeals/testAppeals';

import { listLocalAppeals } from '../storage/localAppealStore';

function failNextWrite() {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
}

beforeEach(() => installAppealsApi());

test('saves an edit at once', async () => {
  await openAppealForm();

  await typeText('Appeal text', 'Прошу');

  expect(await listLocalAppeals(TEST_USER.id)).toMatchObject([{ values: { text: 'Прошу' } }]);
});

test('saves no draft for a form that was only opened', async () => {
  installAppealsApi([createTestAppeal({ surname: 'Ким' })]);

  await openAppealForm();
  await screen.findByDisplayValue('Ким');

  expect(await listLocalAppeals(TEST_USER.id)).toEqual([]);
});

test('shows a failed save until a retry succeeds', async () => {
  await openAppealForm();
  failNextWrite();
  await typeText('Appeal text', 'Прошу');
  expect(await screen.findByText('The draft is not saved')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.queryByText('The draft is not saved')).toBeNull();
});

test('asks before leaving with an unsaved edit', async () => {
  await openAppealForm();
  failNextWrite();
  await typeText('Appeal text', 'Прошу');

  await pressButton('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('stays on the form when Submit cannot store the appeal', async () => {
  await openDraft({});
  failNextWrite();

  await pressButton('Submit');

  expect(await screen.findByText(/could not be saved for sending/)).toBeOnTheScreen();
});

test('says that a draft no longer exists', async () => {
  await renderAppealScreens('AppealForm', { type: 'general', draftId: 'deleted-id' });

  expect(await screen.findByText('This draft no longer exists')).toBeOnTheScreen();
});
