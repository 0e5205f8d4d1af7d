import { defineScenes } from '../support';

defineScenes('navigation', {
  'more-guest': async ({ app, t }) => {
    await app.open('/more');
    await app.getButton(t('common:signIn')).waitFor();
  },

  'more-with-longest-tabs': async ({ app, t }) => {
    await app.signIn();
    await app.setSettings({ tabs: ['Appeals', 'Library', 'Favorites', 'Settings'] });
    await app.open('/more');
    await app.getButton(t('navigation:more.account')).waitFor();
  },

  'startup-failure': async ({ page, app, t }) => {
    await page.addInitScript(() => {
      Object.defineProperty(window, 'localStorage', {
        get() {
          throw new Error('localStorage is unavailable');
        },
      });
    });
    await app.open('/');
    await page.getByText(t('navigation:startupFailure.title')).waitFor();
  },

  crash: async ({ page, app, t }) => {
    await page.route('**/api/v1/operator', (route) => route.fulfill({ json: {} }));
    await app.open('/about');
    await app.getHeading(t('navigation:crash.title')).waitFor();
  },
});
