import { defineScenes } from '../support';
import {
  findDocument,
  getSeedNewsItem,
  saveFavorite,
  SEED_DOCUMENT_TITLE,
  waitForImages,
} from '../support/content';

defineScenes('favorites', {
  empty: async ({ app, t }) => {
    await app.open('/favorites');
    await app.getHeading(t('favorites:empty.title')).waitFor();
  },

  'partly-saved': async ({ page, app, device, t }) => {
    await app.open(`/news/${(await getSeedNewsItem()).id}`);
    await saveFavorite(page, t);
    await app.getButton(t('common:back')).click();
    await app.getButton(/Сорок две семьи/).click();
    await device.setOffline(true);
    await app.getButton(t('favorites:add')).click();
    await app.getButton(t('favorites:remove')).waitFor();
    await app.open('/favorites');
    await page.getByText(t('favorites:unsaved.title')).waitFor();
    await waitForImages(page);
  },

  library: async ({ page, app, t }) => {
    await app.open(`/documents/${(await findDocument(SEED_DOCUMENT_TITLE)).id}`);
    await saveFavorite(page, t);
    await app.open('/favorites');
    await page.getByText(t('favorites:kinds.library'), { exact: true }).click();
    await page.getByText(SEED_DOCUMENT_TITLE).waitFor();
  },
});
