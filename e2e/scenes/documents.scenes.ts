import { defineScenes } from '../support';
import {
  findDocument,
  saveFavorite,
  SEED_DOCUMENT_TITLE,
  SEED_SAMPLE_TITLE,
} from '../support/content';

defineScenes('documents', {
  library: async ({ app }) => {
    await app.open('/library');
    await app.getButton('Памятки').waitFor();
  },

  samples: async ({ app, t }) => {
    await app.open('/samples');
    await app.getHeading(t('documents:headings.recent')).waitFor();
  },

  loading: async ({ page, app }) => {
    await app.stallRequests('/documents');
    await app.open('/library');
    await page.getByRole('progressbar').waitFor();
  },

  empty: async ({ page, app, t }) => {
    await page.route('**/api/v1/documents*', (route) =>
      route.fulfill({ json: { items: [], categories: [] } }),
    );
    await app.open('/library');
    await app.getHeading(t('documents:empty.title')).waitFor();
  },

  error: async ({ app, t }) => {
    await app.failRequests('/documents');
    await app.open('/library');
    await app.getHeading(t('common:loadFailed')).waitFor();
  },

  'category-offline': async ({ page, app, device, t }) => {
    await app.open('/library');
    await app.getButton('Памятки').click();
    await device.setOffline(true);
    await page.getByText(t('common:noConnection')).filter({ visible: true }).waitFor();
  },

  'search-empty': async ({ page, app, t }) => {
    await app.open('/samples');
    await page.getByRole('searchbox').fill('космодром');
    await app.getHeading(t('common:nothingFound')).waitFor();
  },

  sample: async ({ page, app, t }) => {
    await app.open(`/documents/${(await findDocument(SEED_SAMPLE_TITLE)).id}`);
    await saveFavorite(page, t);
  },

  document: async ({ app, t }) => {
    await app.open(`/documents/${(await findDocument(SEED_DOCUMENT_TITLE)).id}`);
    await app.getButton(t('documents:detail.open')).waitFor();
  },
});
