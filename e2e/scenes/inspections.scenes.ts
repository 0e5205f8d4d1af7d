import type { Page } from '@playwright/test';

import { createSubscription } from '@/src/api/generated/sdk';

import { type AppDriver, defineScenes } from '../support';

async function searchRegister(page: Page, app: AppDriver, query: string) {
  await app.open('/register');
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('searchbox').press('Enter');
}

defineScenes('inspections', {
  start: async ({ page, app }) => {
    await searchRegister(page, app, 'три сопки');
    await page.getByRole('searchbox').clear();
    await app.getButton('три сопки').waitFor();
    await app
      .getButton(/Тёплый колос/)
      .first()
      .waitFor();
  },

  results: async ({ page, app }) => {
    await searchRegister(page, app, 'малахитовский завод');
    await app.getButton(/МЗТП/).first().waitFor();
  },

  loading: async ({ page, app }) => {
    await app.stallRequests('/inspections');
    await app.open('/register');
    await page.getByRole('progressbar').waitFor();
  },

  empty: async ({ page, app, t }) => {
    await searchRegister(page, app, '0000000018');
    await app.getHeading(t('inspections:empty.noMatches.title')).waitFor();
  },

  'needs-name': async ({ page, app, t }) => {
    await searchRegister(page, app, 'ООО');
    await app.getHeading(t('inspections:empty.needsName.title')).waitFor();
  },

  error: async ({ app, t }) => {
    await app.failRequests('/inspections');
    await app.open('/register');
    await app.getHeading(t('common:loadFailed')).waitFor();
  },

  offline: async ({ page, app, device, t }) => {
    await device.setOffline(true);
    await searchRegister(page, app, 'три сопки');
    await app.getHeading(t('common:noConnection')).waitFor();
  },

  plan: async ({ app }) => {
    await app.open('/register/plan');
    await app
      .getButton(/Тёплый колос/)
      .first()
      .waitFor();
  },

  'plan-not-loaded': async ({ page, app, t }) => {
    await app.open('/register/plan');
    await app.getButton(/: \d{4}$/).click();
    await page
      .getByRole('radio', { name: t('inspections:filters.yearNotLoaded') })
      .last()
      .click();
    await page.getByText(t('inspections:empty.planNotLoaded.hint')).waitFor();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  },

  'by-tax-id': async ({ app }) => {
    await app.open('/register/tax-id/0077001014');
    await app
      .getButton(/Малахитовский завод/)
      .first()
      .waitFor();
  },

  detail: async ({ app, t }) => {
    await app.open('/register/tax-id/0077001014');
    await app
      .getButton(/Малахитовский завод/)
      .first()
      .click();
    await app.getHeading(t('inspections:detail.measure')).waitFor();
  },

  subscriptions: async ({ app }) => {
    const { client } = await app.signIn();
    for (const taxId of ['0077001014', '007700010744', '0000000018']) {
      await createSubscription({ client, path: { taxId } });
    }
    await app.open('/register/subscriptions');
    await app.getButton(/^ИП Образцова/).waitFor();
  },

  'subscriptions-empty': async ({ app, t }) => {
    await app.signIn();
    await app.open('/register/subscriptions');
    await app.getHeading(t('inspections:subscriptions.emptyTitle')).waitFor();
  },
});
