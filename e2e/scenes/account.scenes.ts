import { type AppDriver, defineScenes, type Translate } from '../support';

async function openAccount(app: AppDriver, t: Translate) {
  await app.signIn();
  await app.open('/account');
  await app.getHeading(t('account:groups.sessions')).waitFor();
}

async function openDeletion(app: AppDriver, t: Translate) {
  await openAccount(app, t);
  await app.getButton(t('account:deletion.action')).click();
  await app.getHeading(t('account:deletion.kept')).waitFor();
}

defineScenes('account', {
  overview: ({ app, t }) => openAccount(app, t),

  'export-offline': async ({ page, app, device, t }) => {
    await device.setOffline(true);
    await openAccount(app, t);
    await page.getByRole('button', { name: t('account:export.title') }).click();
    await page.getByText(t('account:export.failed')).waitFor();
  },

  'sign-out': async ({ page, app, t }) => {
    await openAccount(app, t);
    await app.getButton(t('account:signOut.thisDevice.title')).click();
    await page.getByRole('dialog').waitFor();
  },

  deletion: ({ app, t }) => openDeletion(app, t),

  'deletion-confirmation': async ({ page, app, t }) => {
    await openDeletion(app, t);
    await app.getButton(t('account:deletion.action')).click();
    await page.getByRole('dialog').waitFor();
  },
});
