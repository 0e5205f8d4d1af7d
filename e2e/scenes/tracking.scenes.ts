import type { Locator } from '@playwright/test';

import type { Appeal } from '@/src/api/generated/sdk';

import { type AppContext, defineScenes, SEED_EMAIL } from '../support';
import { AppealDriver } from '../support/AppealDriver';
import { createPdfFile, listFiledAppeals } from '../support/appeals';

async function openSeededAppeal({ page, app }: AppContext, isMatch: (appeal: Appeal) => boolean) {
  const appeals = await listFiledAppeals(await app.signIn(SEED_EMAIL));
  // Other scenes show this account's unread notifications.
  await app.stallRequests('/me/notifications/read');
  await app.open(`/my-appeals/${appeals.find(isMatch)?.id}`);
  await page.getByRole('listitem').first().waitFor();
}

function scrollToTopOf(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

async function fillAddition(context: AppContext) {
  const { app, t } = context;
  await openSeededAppeal(context, ({ isExtended }) => isExtended);
  await app.getButton(t('tracking:addition.label')).click();
  await app.getField(t('tracking:addition.message')).fill('Прилагаю письменный отказ от 12 марта.');
  await new AppealDriver(context).attachFiles([createPdfFile('Отказ управления образования.pdf')]);
}

defineScenes('tracking', {
  answered: (context) => openSeededAppeal(context, ({ status }) => status === 'answered'),
  rejected: (context) => openSeededAppeal(context, ({ status }) => status === 'rejected'),
  redirected: (context) => openSeededAppeal(context, ({ status }) => status === 'redirected'),
  async 'overdue-offline'(context) {
    await openSeededAppeal(context, ({ isOverdue }) => isOverdue);
    await context.device.setOffline(true);
    await context.page
      .getByText(context.t('common:noConnection'))
      .filter({ visible: true })
      .waitFor();
  },
  async timeline(context) {
    await openSeededAppeal(context, ({ isExtended }) => isExtended);
    await scrollToTopOf(context.app.getHeading(context.t('tracking:timelineTitle')));
  },
  async withdrawal(context) {
    await openSeededAppeal(context, ({ status }) => status === 'submitted');
    await context.app.getButton(context.t('tracking:withdrawal.label')).click();
    await context.page.getByRole('dialog').waitFor();
  },
  async escalation(context) {
    const { page, app, t } = context;
    await openSeededAppeal(context, ({ isOverdue }) => isOverdue);
    await app.getButton(t('tracking:escalation.label')).click();
    await page.getByText(t('appealForm:notes.escalation')).waitFor();
  },
  async 'not-found'({ app, t }) {
    await app.signIn();
    await app.open('/my-appeals/5f0c8a1e-7b3d-4c29-8e61-2a9d4b7c3f10');
    await app.getHeading(t('common:notFound.title')).waitFor();
  },
  async 'addition-failed'(context) {
    await fillAddition(context);
    await context.device.setOffline(true);
    await context.app.getButton(context.t('tracking:addition.send')).click();
    await context.page.getByText(context.t('tracking:addition.failed')).waitFor();
  },
  async 'addition-sending'(context) {
    const { page, app, t } = context;
    await fillAddition(context);
    await app.getField(t('tracking:addition.message')).clear();
    await app.stallRequests('/appeals/');
    await app.getButton(t('tracking:addition.send')).click();
    await page.getByRole('progressbar', { name: t('appeals:outbox.progressLabel') }).waitFor();
  },
});
