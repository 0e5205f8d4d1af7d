import { fireEvent, screen } from '@testing-library/react-native';

import { installFakeApi, renderScreens, TEST_USER } from '@/testing';

import { quizScreens } from './quizScreens';

async function submitDisplayName(text: string) {
  installFakeApi({ 'GET /quiz/leaderboard': () => ({ data: { items: [] } }) });
  await renderScreens(quizScreens, { name: 'Leaderboard' }, { user: TEST_USER });
  fireEvent.press(await screen.findByRole('button', { name: 'Change name' }));
  fireEvent.changeText(screen.getByLabelText('Display name'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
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
