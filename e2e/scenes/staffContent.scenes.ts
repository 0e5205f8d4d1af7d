import type { Page } from '@playwright/test';

import { defineScenes, defineStaffScenes, openStaffPage } from '../support';

const NEWS_WITH_VIDEO = 'Как подать обращение за пять минут';
const STORY = 'Как обратиться';
const SAMPLE = 'Жалоба на отсутствие отопления';

async function openEntry(page: Page, listPath: string, title: string) {
  await openStaffPage(page, 'editor', `${listPath}?${new URLSearchParams({ query: title })}`);
  await page.getByRole('link', { name: title }).click();
  await page.waitForURL(`**${listPath}/*`);
}

async function openPreview(page: Page, listPath: string, title: string) {
  await openEntry(page, listPath, title);
  await page.locator('button[value="preview"]').click();
  await page.locator('#preview-heading').waitFor();
  await page.waitForLoadState();
}

defineStaffScenes('staff-content', {
  news: ({ page }) => openStaffPage(page, 'editor', '/admin/news'),
  'news-no-matches': ({ page }) => openStaffPage(page, 'editor', '/admin/news?query=zzz'),
  'news-edit': ({ page }) => openEntry(page, '/admin/news', NEWS_WITH_VIDEO),
  'news-preview': ({ page }) => openPreview(page, '/admin/news', NEWS_WITH_VIDEO),

  'news-refused': async ({ page }) => {
    await openStaffPage(page, 'editor', '/admin/news/new');
    await page.locator('input[name="title"]').fill('В посёлке открыли новую приёмную');
    await page.locator('button[value="publish"]').click();
    await page.getByRole('alert').waitFor();
    await page.waitForLoadState();
  },

  stories: ({ page }) => openStaffPage(page, 'editor', '/admin/stories'),
  'story-preview': ({ page }) => openPreview(page, '/admin/stories', STORY),
  documents: ({ page }) => openStaffPage(page, 'editor', '/admin/documents'),
  'document-preview': ({ page }) => openPreview(page, '/admin/documents', SAMPLE),
  categories: ({ page }) => openStaffPage(page, 'editor', '/admin/categories'),
  'category-edit': ({ page }) => openEntry(page, '/admin/categories', 'Коммунальные услуги'),
});

defineScenes('share-page', {
  article: async ({ page }) => {
    await openEntry(page, '/admin/news', NEWS_WITH_VIDEO);
    await page.goto(page.url().replace('/admin/', '/'));
  },

  'not-found': async ({ page, serverUrl }) => {
    await page.goto(`${serverUrl}/news/unknown`);
  },
});
