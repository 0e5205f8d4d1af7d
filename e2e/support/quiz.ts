import type { Page } from '@playwright/test';

import seedSets from '@/server/dev/seed/content/quiz.json';

import type { AppDriver } from './AppDriver';
import type { Translate } from './translate';

export interface QuizContext {
  page: Page;
  app: AppDriver;
  t: Translate;
}

/** A set of the seed data, with its answers. */
export const QUIZ_SET = seedSets.at(-1)!;

/** Installs the page's clock, which the other steps advance. */
export async function openQuizSet({ page, app, t }: QuizContext): Promise<void> {
  await page.clock.install();
  await app.open('/quiz');
  await page.getByRole('button', { name: QUIZ_SET.title }).click();
  await app.getButton(t('quiz:play.start')).waitFor();
}

export async function startQuiz(context: QuizContext): Promise<void> {
  await openQuizSet(context);
  await context.app.getButton(context.t('quiz:play.start')).click();
  await context.page.getByRole('timer').waitFor();
}

/** Spends at least 4 seconds on each question, and answers the last `correctCount` rightly. */
export async function answerQuestions(
  { page, app }: QuizContext,
  correctCount: number,
): Promise<void> {
  for (const [index, { text, options, correctIndex }] of QUIZ_SET.questions.entries()) {
    const offset = index < QUIZ_SET.questions.length - correctCount ? 1 : 0;
    await app.getHeading(text).waitFor();
    await page.clock.fastForward(4000);
    await page
      .getByText(options[(correctIndex + offset) % options.length]!, { exact: true })
      .click();
    await page.clock.fastForward(500);
  }
}
