import { defineScenes, SEED_EMAIL } from '../support';

defineScenes('notifications', {
  async list({ app, t }) {
    await app.signIn(SEED_EMAIL);
    await app.open('/notifications');
    await app.getButton(t('notifications:markAllRead')).waitFor();
  },
  async 'empty-denied'({ app, device, t }) {
    await device.configure({ notificationPermission: 'denied' });
    await app.signIn();
    await app.open('/notifications');
    await app.getHeading(t('notifications:empty.title')).waitFor();
  },
  async error({ app, t }) {
    await app.signIn();
    await app.failRequests('/me/notifications');
    await app.open('/notifications');
    await app.getHeading(t('common:loadFailed')).waitFor();
  },
});
