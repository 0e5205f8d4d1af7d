import { act, screen } from '@testing-library/react-native';

import { installFakeApi, pressButton, renderScreens } from '@/testing';
import { TEST_QUIZ_SET } from '@/testing/testQuiz';

import { QUESTION_DURATION_SEC } from '../rules/answer';
import { quizScreens } from './quizScreens';

async function expireQuestion() {
  jest.setSystemTime(Date.now() + QUESTION_DURATION_SEC * 1000);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test('an attempt behind another screen loses only its current question', async () => {
  installFakeApi({ 'GET /quiz/sets/:id': () => ({ data: TEST_QUIZ_SET }) });
  const params = { setId: TEST_QUIZ_SET.id };
  const { navigation } = await renderScreens(quizScreens, { name: 'QuizPlay', params });
  await pressButton('Start');
  await act(async () => navigation.navigate('Leaderboard'));

  await expireQuestion();
  await expireQuestion();
  await act(async () => navigation.goBack());

  expect(await screen.findByText('Question 2 of 10')).toBeVisible();
});
