import { randomUUID } from 'node:crypto';

import { type AppContext, defineScenes, getSeedOffice } from '../support';

async function openContacts({ page, app }: AppContext) {
  await app.open('/contacts');
  await page.getByRole('switch').waitFor();
}

async function openOffice({ app, t }: AppContext, code: string) {
  await app.open(`/offices/${(await getSeedOffice(code)).id}`);
  await app.getButton(t('offices:route.label')).waitFor();
}

defineScenes('contacts', {
  list: openContacts,
  loading: async ({ page, app }) => {
    await app.stallRequests('/offices');
    await app.open('/contacts');
    await page.getByRole('progressbar').waitFor();
  },
  error: async ({ app, t }) => {
    await app.failRequests('/offices');
    await app.open('/contacts');
    await app.getHeading(t('common:loadFailed')).waitFor();
  },
  'no-matches': async (context) => {
    await openContacts(context);
    await context.page.getByRole('searchbox').fill('лунная прокуратура');
    await context.app.getHeading(context.t('offices:noMatches.title')).waitFor();
  },
  'near-me-offline': async (context) => {
    await openContacts(context);
    await context.device.setOffline(true);
    await context.page.getByRole('switch').click();
    await context.page.getByRole('switch', { checked: true }).waitFor();
  },
  map: async (context) => {
    await openContacts(context);
    await context.app.getButton(context.t('offices:map.show')).click();
    await context.app.getButton(/^\d+ /).first().waitFor();
  },
  'map-selection': async (context) => {
    const { page, app, t } = context;
    await openContacts(context);
    await app.getButton(t('offices:map.show')).click();
    await page.getByRole('searchbox').fill('малахитовская');
    await app.getButton(/^Малахитовская/).click();
    await app.getHeading(t('offices:map.selection')).waitFor();
  },
  office: (context) => openOffice(context, 'F00'),
  route: async (context) => {
    await openOffice(context, 'G66');
    await context.app.getButton(context.t('offices:route.label')).click();
    await context.app.getButton(context.t('offices:route.copy')).waitFor();
  },
  'route-no-apps': async (context) => {
    await context.device.configure({ installedMapApps: [] });
    await openOffice(context, 'G66');
    await context.app.getButton(context.t('offices:route.label')).click();
    await context.page.getByText(context.t('offices:route.noApps')).waitFor();
  },
  'office-not-listed': async ({ app, t }) => {
    await app.open(`/offices/${randomUUID()}`);
    await app.getHeading(t('offices:notListed.title')).waitFor();
  },
});
