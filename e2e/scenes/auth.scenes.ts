import { type AppDriver, createEmailAddress, defineScenes, type Translate } from '../support';

async function openSignIn(app: AppDriver, t: Translate) {
  await app.open('/more');
  await app.getButton(t('common:signIn')).click();
  await app.getField(t('auth:email.label')).waitFor();
}

defineScenes('auth', {
  email: ({ app, t }) => openSignIn(app, t),

  'email-invalid': async ({ page, app, t }) => {
    await openSignIn(app, t);
    await app.getField(t('auth:email.label')).fill('ivan@example');
    await app.getButton(t('auth:email.submit')).click();
    await page.getByRole('alert').waitFor();
  },

  'email-offline': async ({ page, app, device, t }) => {
    await device.setOffline(true);
    await openSignIn(app, t);
    await app.getField(t('auth:email.label')).fill('ivan.petrov@example.org');
    await app.getButton(t('auth:email.submit')).click();
    await page.getByRole('alert').waitFor();
  },

  'session-expired': async ({ page, app, t }) => {
    await app.signIn();
    await app.failRequests('/me', 401, 'unauthorized');
    await app.open('/more');
    await page.getByText(t('auth:sessionEnd.expired')).waitFor();
  },

  code: async ({ app, t }) => {
    await openSignIn(app, t);
    await app.requestCode(createEmailAddress());
    await app.getField(t('auth:code.label')).fill('407');
  },

  'code-incorrect': async ({ page, app, t }) => {
    await openSignIn(app, t);
    await app.requestCode(createEmailAddress());
    await app.failRequests('/auth/verify', 422, 'code_incorrect');
    await app.getField(t('auth:code.label')).fill('000000');
    await page.getByRole('alert').waitFor();
  },
});
