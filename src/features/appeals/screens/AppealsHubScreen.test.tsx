import { screen } from '@testing-library/react-native';

import { pressButton, TEST_USER } from '@/testing';
import { installAppealsApi, renderAppealScreens } from '@/testing/appeals/renderAppealScreens';
import { createTestAppeal, createTestValues } from '@/testing/appeals/testAppeals';

import { recordRefusal, submitDraft } from '../storage/transitions';

test('a tile opens My Appeals with its filter', async () => {
  installAppealsApi([
    createTestAppeal(),
    createTestAppeal(),
    createTestAppeal({ status: 'answered' }),
  ]);
  await renderAppealScreens('Appeals');

  await pressButton('Open: 2');

  expect(await screen.findByRole('radio', { name: 'Open' })).toBeChecked();
});

test('marks a count as a lower bound while more pages exist', async () => {
  installAppealsApi().handlers['GET /appeals'] = () => ({
    data: { items: [createTestAppeal()], page: 1, hasMore: true },
  });

  await renderAppealScreens('Appeals');

  expect(await screen.findByRole('button', { name: 'Open: 1+' })).toBeOnTheScreen();
});

test('warns of a refused appeal', async () => {
  await submitDraft(TEST_USER.id, { id: 'appeal-id', type: 'general', values: createTestValues() });
  await recordRefusal(TEST_USER.id, 'appeal-id', { code: 'office_unavailable', fieldNames: [] });

  await renderAppealScreens('Appeals');

  expect(await screen.findByText('One of your appeals was not sent.')).toBeOnTheScreen();
});
