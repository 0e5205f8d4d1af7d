import { getLeaderboard, type QuizAttempt } from '@/src/api/generated/sdk';

import { expect, test } from './support';
import { answerQuestions, QUIZ_SET, startQuiz } from './support/quiz';

test('Acceptance check 10: 7 right answers score 70 plus the time bonus, and are ranked', async ({
  page,
  app,
  t,
}) => {
  const { client, user } = await app.signIn();
  await startQuiz({ page, app, t });

  const [request] = await Promise.all([
    page.waitForRequest('**/quiz/results', { timeout: 0 }),
    answerQuestions({ page, app, t }, 7),
  ]);

  const { answers }: QuizAttempt = request.postDataJSON();
  const timeBonus = answers
    .slice(-7)
    .reduce((sum, { remainingSec }) => sum + Math.floor(remainingSec / 3), 0);
  expect(timeBonus).toBeGreaterThan(0);
  expect(timeBonus).toBeLessThanOrEqual(7 * Math.floor((30 - 4) / 3));
  const scoreText = `${70 + timeBonus} points`;
  await expect(app.getHeading(scoreText)).toBeVisible();
  await app.getButton('Open leaderboard').click();
  const { me } = (await getLeaderboard({ client })).data;
  const name = `Your rank: ${me?.rank}, ${user.displayName}, ${scoreText}`;
  await expect(page.getByRole('group', { name })).toBeVisible();
});

test('a question times out while the app is suspended', async ({ page, app, t }) => {
  await startQuiz({ page, app, t });

  await page.clock.fastForward(31_000);

  await expect(page.getByText('Question 2 of 10')).toBeVisible();
});

test('leaving an attempt asks first', async ({ page, app, t }) => {
  await startQuiz({ page, app, t });

  await app.getButton('Back').click();
  await app.getButton('Leave').click();

  await expect(app.getHeading('Question sets')).toBeVisible();
});

test('a guest signs in and keeps the score', async ({ page, app, t }) => {
  await startQuiz({ page, app, t });
  await answerQuestions({ page, app, t }, 7);
  const score = parseInt(await app.getHeading(/^\d+ points$/).innerText(), 10);

  await app.getButton('Sign in to keep this score').click();
  await app.completeSignIn();

  await app.getButton('Open leaderboard').waitFor();
  await app.getButton('Back').click();
  await expect(app.getButton(`${QUIZ_SET.title}, Your best: ${score} of 200`)).toBeVisible();
});

test('answers given offline are sent on reconnect', async ({ page, app, device, t }) => {
  await startQuiz({ page, app, t });
  await device.setOffline(true);
  await answerQuestions({ page, app, t }, 7);
  await app.getButton('Send again').waitFor();

  await device.setOffline(false);

  await expect(page.getByText('7 of 10')).toBeVisible();
});

test('a changed display name reaches the leaderboard', async ({ page, app, t }) => {
  await app.signIn();
  await startQuiz({ page, app, t });
  await answerQuestions({ page, app, t }, 1);
  await app.getButton('Open leaderboard').click();

  await app.getButton('Change name').click();
  await app.getField('Display name').fill('  Анна   из Пскова ');
  await app.getButton('Save').click();

  await expect(page.getByRole('group', { name: /^Your rank: \d+, Анна из Пскова,/ })).toBeVisible();
});
