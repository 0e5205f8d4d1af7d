import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createProblem, installFakeApi, pressButton, renderScreens } from '@/testing';
import { TEST_ANSWERS, TEST_GUEST_RESULT, TEST_QUIZ_SET } from '@/testing/testQuiz';

import { quizScreens } from './quizScreens';

const SUBMIT_ROUTE = 'POST /quiz/results';

function renderResult() {
  const params = { set: TEST_QUIZ_SET, answers: TEST_ANSWERS };
  const rendering = renderScreens(quizScreens, { name: 'QuizResult', params });
  // `usePreventRemove` sets state in a microtask, which only `waitFor` allows outside `act`.
  return waitFor(() => rendering);
}

test('the review marks a question whose time ran out', async () => {
  installFakeApi({ [SUBMIT_ROUTE]: () => ({ data: TEST_GUEST_RESULT }) });

  await renderResult();

  expect(await screen.findByText('Time ran out')).toBeVisible();
  expect(screen.getByText('Пояснение 1')).toBeVisible();
});

test('a failed submission is sent again with the same answers', async () => {
  const { handlers, requests } = installFakeApi();
  await renderResult();
  const resendButton = await screen.findByRole('button', { name: 'Send again' });
  handlers[SUBMIT_ROUTE] = () => ({ data: TEST_GUEST_RESULT });

  fireEvent.press(resendButton);

  expect(await screen.findByText('99 points')).toBeVisible();
  expect(requests.at(-1)?.body).toEqual({ setId: TEST_QUIZ_SET.id, answers: TEST_ANSWERS });
});

test('answers to an edited set lead to a new attempt', async () => {
  installFakeApi({
    [SUBMIT_ROUTE]: () => createProblem(409, 'quiz_set_changed'),
    'GET /quiz/sets/:id': () => ({ data: TEST_QUIZ_SET }),
  });
  await renderResult();

  await pressButton('Play again');
  await pressButton('Start');

  expect(await screen.findByText('Question 1 of 10')).toBeVisible();
});

test('an edited set is fetched again before the replay is offered', async () => {
  const { handlers } = installFakeApi({
    [SUBMIT_ROUTE]: () => createProblem(409, 'quiz_set_changed'),
    'GET /quiz/sets/:id': () => ({ data: TEST_QUIZ_SET }),
  });
  const params = { setId: TEST_QUIZ_SET.id };
  const rendering = renderScreens(quizScreens, { name: 'QuizPlay', params });
  const { navigation } = await waitFor(() => rendering);
  await screen.findByText(TEST_QUIZ_SET.title);
  handlers['GET /quiz/sets/:id'] = () => ({ data: { ...TEST_QUIZ_SET, title: 'Новая редакция' } });
  await act(async () =>
    navigation.dispatch(
      StackActions.replace('QuizResult', { set: TEST_QUIZ_SET, answers: TEST_ANSWERS }),
    ),
  );
  const replayButton = await screen.findByRole('button', { name: 'Play again' });
  delete handlers['GET /quiz/sets/:id'];

  fireEvent.press(replayButton);

  await screen.findByText('No connection');
  expect(screen.getByText('Новая редакция')).toBeVisible();
});

test('answers to an unpublished set get an explanation', async () => {
  installFakeApi({ [SUBMIT_ROUTE]: () => createProblem(404, 'not_found') });

  await renderResult();

  expect(await screen.findByText('This set is no longer available')).toBeVisible();
});
