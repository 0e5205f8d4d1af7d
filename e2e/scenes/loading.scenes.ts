import { randomUUID } from 'node:crypto';

import { defineScenes } from '../support';
import type { Scene } from '../support/scenes';

function createLoadingScene(screenPath: string, apiPathPrefix: string): Scene {
  return async ({ page, app, t }) => {
    await app.signIn();
    await app.stallRequests(apiPathPrefix);
    await app.open(screenPath);
    await page.getByRole('progressbar', { name: t('common:loading') }).waitFor();
  };
}

// The skeletons of the screens that open over a section. A section's own is among its scenes.
defineScenes('loading', {
  appeal: createLoadingScene(`/my-appeals/${randomUUID()}`, '/appeals'),
  appointment: createLoadingScene(`/appointments/${randomUUID()}`, '/appointments'),
  document: createLoadingScene(`/documents/${randomUUID()}`, '/documents'),
  inspection: createLoadingScene(`/inspections/${randomUUID()}`, '/inspections'),
  leaderboard: createLoadingScene('/quiz/leaderboard', '/quiz'),
  'news-item': createLoadingScene(`/news/${randomUUID()}`, '/news'),
  notifications: createLoadingScene('/notifications', '/me/notifications'),
  office: createLoadingScene(`/offices/${randomUUID()}`, '/offices'),
  'quiz-set': createLoadingScene(`/quiz/sets/${randomUUID()}`, '/quiz'),
  subscriptions: createLoadingScene('/register/subscriptions', '/me/subscriptions'),
});
