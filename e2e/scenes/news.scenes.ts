import { defineScenes } from '../support';
import { getSeedNewsItem, getSeedStory, waitForImages } from '../support/content';

defineScenes('news', {
  feed: async ({ page, app, t }) => {
    await app.open(`/stories/${(await getSeedStory()).id}`);
    await waitForImages(page);
    await app.getButton(t('common:close')).click();
    await app.getButton(/видеоинструкция/).waitFor();
    await waitForImages(page);
  },

  'feed-loading': async ({ page, app }) => {
    await app.stallRequests('/news');
    await app.stallRequests('/stories');
    await app.open();
    await page.getByRole('progressbar').waitFor();
  },

  'feed-empty': async ({ page, app, t }) => {
    await page.route('**/api/v1/news?*', (route) =>
      route.fulfill({ json: { items: [], page: 1, hasMore: false } }),
    );
    await app.open();
    await app.getHeading(t('news:feed.empty')).waitFor();
  },

  'feed-no-connection': async ({ app, device, t }) => {
    await device.setOffline(true);
    await app.open();
    await app.getHeading(t('common:noConnection')).waitFor();
  },

  detail: async ({ page, app }) => {
    await app.open(`/news/${(await getSeedNewsItem()).id}`);
    await waitForImages(page);
  },

  'detail-downloading': async ({ page, app, t }) => {
    await app.open(`/news/${(await getSeedNewsItem()).id}`);
    await app.getButton(t('news:gallery.video', { number: 4, total: 4 })).scrollIntoViewIfNeeded();
    await waitForImages(page);
    await app.stallRequests('/media');
    await app.getButton(t('news:download.action')).click();
    await app.getButton(t('content:download.cancel')).waitFor();
  },

  'detail-permission-denied': async ({ app, device, t }) => {
    await device.configure({ mediaLibraryPermission: 'denied' });
    await app.open(`/news/${(await getSeedNewsItem()).id}`);
    await app.getButton(t('news:download.action')).click();
    await app.getButton(t('common:openSettings')).waitFor();
  },

  'viewer-photo': async ({ page, app }) => {
    const { id, media } = await getSeedNewsItem();
    await app.open(`/news/${id}/media/${media[0]?.id}`);
    await waitForImages(page);
  },

  'viewer-video-error': async ({ page, app, t }) => {
    const { id, media } = await getSeedNewsItem();
    await app.failRequests(`/media/${media[3]?.id}`);
    await app.open(`/news/${id}/media/${media[3]?.id}`);
    await page.getByText(t('news:viewer.videoFailed')).waitFor();
  },

  story: async ({ page, app, t }) => {
    await app.open(`/stories/${(await getSeedStory()).id}`);
    await app.getButton(t('stories:pause')).click();
    await waitForImages(page);
  },

  'story-error': async ({ app, t }) => {
    await app.failRequests('/media');
    await app.open(`/stories/${(await getSeedStory()).id}`);
    await app.getButton(t('common:retry')).waitFor();
  },
});
