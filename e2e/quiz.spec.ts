import { getLeaderboard, type QuizResult } from '@/src/api/generated/sdk';

import { expect, test } from './support';
import { QUIZ_SET } from './support/QuizDriver';

test('Acceptance check 10: 7 correct answers score 70 plus the time bonus, and are ranked', async ({
  page,
  app,
  quiz,
}) => {
  const { client, user } = await app.signIn();
  await quiz.startAttempt();

  const [response] = await Promise.all([
    page.waitForResponse('**/quiz/results', { timeout: 0 }),
    quiz.answerQuestions(7),
  ]);

  // Each answer leaves 26 seconds, for a bonus of floor(26 / 3).
  const scoreText = `${70 + 7 * 8} points`;
  await expect(app.getHeading(scoreText)).toBeVisible();
  await app.getButton('Open leaderboard').click();
  const ownRow = page.getByRole('group', { name: /^Your rank/ });
  await expect(ownRow).toHaveAccessibleName(
    new RegExp(`, ${user.displayName}, ${scoreText}, 40 s$`),
  );
  const shownRank = Number((await ownRow.getAttribute('aria-label'))?.match(/\d+/));
  // Parallel tests add results, so the rank lies between the submitted one and the current one.
  const result: QuizResult = await response.json();
  const { me } = (await getLeaderboard({ client })).data;
  expect(shownRank).toBeGreaterThanOrEqual(result.rank!);
  expect(shownRank).toBeLessThanOrEqual(me!.rank);
});

test('a question times out after 30 seconds', async ({ page, quiz }) => {
  await quiz.startAttempt();

  await quiz.advanceClock(30);

  await expect(page.getByText('Question 2 of 10')).toBeVisible();
});

test('leaving an attempt asks first', async ({ app, quiz }) => {
  await quiz.startAttempt();

  await app.getButton('Back').click();
  await app.getButton('Leave').click();

  await expect(app.getHeading('Question sets')).toBeVisible();
});

test('a guest signs in and keeps the score', async ({ app, quiz }) => {
  await quiz.startAttempt();
  await quiz.answerQuestions(7);
  const score = parseInt(await app.getHeading(/^\d+ points$/).innerText(), 10);

  await app.getButton('Sign in to keep this score').click();
  await app.completeSignIn();

  await app.getButton('Open leaderboard').waitFor();
  await app.getButton('Back').click();
  await expect(app.getButton(`${QUIZ_SET.title}, Your best: ${score} of 200`)).toBeVisible();
});

test('answers given offline are sent on reconnect', async ({ page, app, device, quiz }) => {
  await quiz.startAttempt();
  await device.setOffline(true);
  await quiz.answerQuestions(7);
  await app.getButton('Send again').waitFor();

  await device.setOffline(false);

  await expect(page.getByText('7 of 10')).toBeVisible();
});

test('a changed display name reaches the leaderboard', async ({ page, app, quiz }) => {
  await app.signIn();
  await quiz.startAttempt();
  await quiz.answerQuestions(1);
  await app.getButton('Open leaderboard').click();

  await app.getButton('Change name').click();
  await app.getField('Display name').fill('  Анна   из Пскова ');
  await app.getButton('Save').click();

  await expect(page.getByRole('group', { name: /^Your rank: \d+, Анна из Пскова,/ })).toBeVisible();
});
