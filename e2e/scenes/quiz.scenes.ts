import { randomUUID } from 'node:crypto';

import {
  type AppContext,
  defineScenes,
  defineStaffScenes,
  openStaffPage,
  SEED_EMAIL,
} from '../support';
import { QUIZ_SET, QuizDriver } from '../support/QuizDriver';

async function openLeaderboard({ app, t }: AppContext, email?: string) {
  await app.signIn(email);
  await app.open('/quiz/leaderboard');
  await app.getButton(t('quiz:displayName.change')).waitFor();
}

async function openResult(context: AppContext) {
  const quiz = new QuizDriver(context);
  await quiz.startAttempt();
  await quiz.answerQuestions(9);
  await context.app.getHeading(context.t('quiz:review.title')).waitFor();
}

defineScenes('quiz', {
  sets: async ({ page, app, t }) => {
    await app.signIn(SEED_EMAIL);
    await app.open('/quiz');
    await page.getByText(QUIZ_SET.title).waitFor();
    await page.getByText(t('quiz:leaderboard.ownTitle')).waitFor();
  },

  'sets-empty': async ({ page, app, t }) => {
    await page.route('**/api/v1/quiz/sets', (route) => route.fulfill({ json: { items: [] } }));
    await app.open('/quiz');
    await app.getHeading(t('quiz:sets.emptyTitle')).waitFor();
  },

  'sets-loading': async ({ page, app }) => {
    await app.stallRequests('/quiz');
    await app.open('/quiz');
    await page.getByRole('progressbar').waitFor();
  },

  introduction: (context) => new QuizDriver(context).openSet(),

  question: async (context) => {
    const quiz = new QuizDriver(context);
    await quiz.startAttempt();
    await quiz.advanceClock(8);
  },

  leave: async (context) => {
    await new QuizDriver(context).startAttempt();
    await context.app.getButton(context.t('common:back')).click();
    await context.page.getByRole('dialog').waitFor();
  },

  'set-unavailable': async ({ app, t }) => {
    await app.open(`/quiz/sets/${randomUUID()}`);
    await app.getHeading(t('quiz:unavailable.title')).waitFor();
  },

  result: async (context) => {
    await context.app.signIn();
    await openResult(context);
  },

  'review-guest': async (context) => {
    await openResult(context);
    await context.app
      .getButton(context.t('quiz:result.signIn'))
      .evaluate((button) => button.scrollIntoView());
  },

  'result-offline': async (context) => {
    const quiz = new QuizDriver(context);
    await quiz.startAttempt();
    await context.device.setOffline(true);
    await quiz.answerQuestions(9);
    await context.app.getButton(context.t('quiz:result.resend')).waitFor();
  },

  leaderboard: (context) => openLeaderboard(context, SEED_EMAIL),

  'leaderboard-empty': async ({ page, app, t }) => {
    await page.route('**/api/v1/quiz/leaderboard', (route) =>
      route.fulfill({ json: { items: [] } }),
    );
    await app.open('/quiz/leaderboard');
    await app.getHeading(t('quiz:leaderboard.emptyTitle')).waitFor();
  },

  'leaderboard-error': async ({ app, t }) => {
    await app.failRequests('/quiz');
    await app.open('/quiz/leaderboard');
    await app.getHeading(t('common:loadFailed')).waitFor();
  },

  'display-name': async (context) => {
    await openLeaderboard(context);
    await context.app.getButton(context.t('quiz:displayName.change')).click();
    await context.page.getByRole('dialog').waitFor();
  },
});

defineStaffScenes('staff-quiz', {
  sets: ({ page }) => openStaffPage(page, 'editor', '/admin/quiz'),

  'set-refused': async ({ page }) => {
    await openStaffPage(page, 'editor', '/admin/quiz');
    await page.getByRole('link', { name: QUIZ_SET.title }).click();
    await page.locator('[name="question-0-option-1"]').clear();
    await page.locator('button[value="publish"]').click();
    await page.getByRole('alert').waitFor();
    await page.waitForLoadState();
  },

  leaderboard: ({ page }) => openStaffPage(page, 'editor', '/admin/leaderboard'),
});
