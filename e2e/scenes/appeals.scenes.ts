import { type AppContext, defineScenes, SEED_EMAIL } from '../support';
import { AppealDriver } from '../support/AppealDriver';
import { createPdfFile } from '../support/appeals';

async function openSeededList({ page, app, t }: AppContext, path = '/my-appeals') {
  await app.signIn(SEED_EMAIL);
  await app.open(path);
  await page.getByText(t('appeals:progress.outcome')).first().waitFor();
}

/** Leaves a refused entry, a waiting one and a draft, and ends on the hub, offline. */
async function createUnsentAppeals(context: AppContext) {
  const { app, device, t } = context;
  const appeals = new AppealDriver(context);
  await app.signIn();
  await app.failRequests('/appeals/', 429, 'upload_quota_exceeded');
  await app.open('/appeals');
  await appeals.openForm();
  await appeals.fillForm([createPdfFile('Договор.pdf')]);
  await appeals.submitForm();
  await app.getButton(t('appeals:outbox.edit')).waitFor();
  await app.getButton(t('common:back')).click();

  await device.setOffline(true);
  await appeals.openForm('serviceFamily');
  await appeals.fillForm();
  await appeals.submitForm();
  await app.getButton(t('common:back')).click();

  await appeals.openForm('minors');
  await app.getField(t('appealForm:fields.text')).fill('Ребёнку отказали в месте в детском саду');
  await app.getButton(t('common:back')).click();
}

defineScenes('appeals', {
  async 'hub-guest'({ app, t }) {
    await app.open('/appeals');
    await app.getHeading(t('appeals:hub.title')).waitFor();
  },
  async hub({ app, t }) {
    await app.signIn(SEED_EMAIL);
    await app.open('/appeals');
    await app.getButton(new RegExp(`^${t('appeals:filters.open')}:`)).waitFor();
  },
  async 'hub-unsent'(context) {
    await createUnsentAppeals(context);
    await context.app.getButton(context.t('appeals:hub.showRefused')).waitFor();
    await context.app.getHeading(context.t('appeals:hub.title')).scrollIntoViewIfNeeded();
  },
  list: (context) => openSeededList(context),
  'list-closed': (context) => openSeededList(context, '/my-appeals?filter=closed'),
  async 'list-offline'(context) {
    await openSeededList(context);
    await context.device.setOffline(true);
    await context.page
      .getByText(context.t('common:noConnection'))
      .filter({ visible: true })
      .waitFor();
  },
  async 'list-unsent'(context) {
    await createUnsentAppeals(context);
    await context.app.getButton(context.t('appeals:hub.showRefused')).click();
    await context.app.getButton(context.t('appeals:list.resumeDraft')).waitFor();
  },
  async 'draft-deletion'(context) {
    const { page, app, t } = context;
    await app.signIn();
    await app.open('/appeals');
    await new AppealDriver(context).openForm();
    await app.getField(t('appealForm:fields.text')).fill('Третий месяц не платят зарплату');
    await app.getButton(t('common:back')).click();
    await app.getButton(new RegExp(`^${t('appeals:filters.unsent')}:`)).click();
    await app.getButton(t('appeals:deletion.draft.label')).click();
    await page.getByRole('dialog').waitFor();
  },
  async 'list-empty'({ app, t }) {
    await app.signIn();
    await app.open('/my-appeals');
    await app.getHeading(t('appeals:empty.all.title')).waitFor();
  },
  async 'list-loading'({ page, app }) {
    await app.signIn();
    await app.stallRequests('/appeals');
    await app.open('/my-appeals');
    await page.getByRole('progressbar').waitFor();
  },
  async 'list-error'({ app, t }) {
    await app.signIn();
    await app.failRequests('/appeals');
    await app.open('/my-appeals');
    await app.getButton(t('common:retry')).waitFor();
  },
});
