import { screen } from '@testing-library/react-native';

import { installFakeApi, pressButton, renderScreens, TEST_USER, typeText } from '@/testing';

import { quizScreens } from './quizScreens';

async function submitDisplayName(text: string) {
  installFakeApi({ 'GET /quiz/leaderboard': () => ({ data: { items: [] } }) });
  await renderScreens(quizScreens, { name: 'Leaderboard' }, { user: TEST_USER });
  await pressButton('Change name');
  await typeText('Display name', text);
  await pressButton('Save');
}

test('a display name of one letter gets an inline error', async () => {
  await submitDisplayName('Я');

  expect(await screen.findByText('Enter 2 to 30 characters.')).toBeVisible();
});

test('a failed change keeps the typed display name', async () => {
  await submitDisplayName('Фемида');

  expect(await screen.findByText(/Check your internet connection/)).toBeVisible();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Фемида');
});
