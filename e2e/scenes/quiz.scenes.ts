import { defineScenes, defineStaffScenes, openStaffPage } from '../support';
import {
  answerQuestions,
  openQuizSet,
  QUIZ_SET,
  type QuizContext,
  startQuiz,
} from '../support/quiz';

const SEED_USER_EMAIL = 'citizen@example.org';

async function openLeaderboard({ app, t }: QuizContext, email?: string) {
  await app.signIn(email);
  await app.open('/quiz/leaderboard');
  await app.getButton(t('quiz:displayName.change')).waitFor();
}

async function openResult(context: QuizContext) {
  await startQuiz(context);
  await answerQuestions(context, 9);
  await context.app.getHeading(context.t('quiz:review.title')).waitFor();
}

defineScenes('quiz', {
  sets: async ({ page, app, t }) => {
    await app.signIn(SEED_USER_EMAIL);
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

  introduction: openQuizSet,

  question: async (context) => {
    await startQuiz(context);
    await context.page.clock.fastForward(8000);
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
    await startQuiz(context);
    await context.device.setOffline(true);
    await answerQuestions(context, 9);
    await context.app.getButton(context.t('quiz:result.resend')).waitFor();
  },

  leaderboard: (context) => openLeaderboard(context, SEED_USER_EMAIL),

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
