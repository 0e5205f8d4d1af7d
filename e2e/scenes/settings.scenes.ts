import { defineScenes } from '../support';

defineScenes('settings', {
  overview: async ({ app, t }) => {
    await app.signIn();
    await app.open('/settings');
    await app.getHeading(t('settings:theme.title')).waitFor();
  },

  language: async ({ page, app, t }) => {
    await app.open('/settings');
    await page.getByRole('button', { name: t('settings:language.title') }).click();
    await page.getByRole('dialog').waitFor();
  },

  'clear-cache': async ({ page, app, t }) => {
    await app.open('/settings');
    await page.getByRole('button', { name: t('settings:cache.title') }).click();
    await page.getByRole('dialog').waitFor();
  },

  'tab-editor': async ({ app, t }) => {
    await app.open('/settings/tabs');
    await app.getHeading(t('settings:tabs.inMore')).waitFor();
  },

  'tab-editor-full': async ({ page, app, t }) => {
    await app.open('/settings/tabs');
    const title = t('navigation:sections.Quiz.title');
    await app.getButton(t('settings:tabs.add', { title })).click();
    await page.getByText(t('settings:tabs.tooMany', { max: 5 })).waitFor();
  },

  about: async ({ page, app, t }) => {
    await app.open('/about');
    await page.getByText(t('settings:about.operator'), { exact: true }).waitFor();
  },

  'about-loading': async ({ app, t }) => {
    await app.stallRequests('/operator');
    await app.open('/about');
    await app.getHeading(t('settings:about.privacyNotice')).waitFor();
  },

  'about-offline': async ({ app, device, t }) => {
    await device.setOffline(true);
    await app.open('/about');
    await app.getHeading(t('common:noConnection')).waitFor();
  },

  'about-error': async ({ app, t }) => {
    await app.failRequests('/operator');
    await app.open('/about');
    await app.getHeading(t('common:loadFailed')).waitFor();
  },
});
