import seedSets from '@/server/dev/seed/content/quiz.json';

import type { AppContext } from './AppContext';

/** A set of the seed data, with its answers. */
export const QUIZ_SET = seedSets.at(-1)!;

const ANSWER_DELAY_SEC = 4;

/** Plays `QUIZ_SET` with the page's clock fixed, so a score does not depend on the machine's speed. */
export class QuizDriver {
  private readonly context: AppContext;
  private clockTimeMs = Date.now();

  constructor(context: AppContext) {
    this.context = context;
  }

  async openSet(): Promise<void> {
    const { page, app, t } = this.context;
    await app.open('/quiz');
    await page.getByRole('button', { name: QUIZ_SET.title }).click();
    await app.getButton(t('quiz:play.start')).waitFor();
  }

  async startAttempt(): Promise<void> {
    const { page, app, t } = this.context;
    await page.clock.setFixedTime(this.clockTimeMs);
    await this.openSet();
    await app.getButton(t('quiz:play.start')).click();
    await page.getByRole('timer').waitFor();
  }

  async advanceClock(durationSec: number): Promise<void> {
    this.clockTimeMs += durationSec * 1000;
    await this.context.page.clock.setFixedTime(this.clockTimeMs);
  }

  /** Answers each question after 4 seconds, the last `correctCount` correctly; resumes the clock. */
  async answerQuestions(correctCount: number): Promise<void> {
    const { page, app } = this.context;
    for (const [index, { text, options, correctIndex }] of QUIZ_SET.questions.entries()) {
      const offset = index < QUIZ_SET.questions.length - correctCount ? 1 : 0;
      const option = options[(correctIndex + offset) % options.length]!;
      await app.getHeading(text).waitFor();
      await this.advanceClock(ANSWER_DELAY_SEC);
      await page.getByText(option, { exact: true }).click();
    }
    await page.clock.setSystemTime(this.clockTimeMs);
  }
}
