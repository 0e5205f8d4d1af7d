import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import {
  type Document,
  listDocuments,
  listNews,
  listStories,
  type NewsItem,
  type Story,
} from '@/src/api/generated/sdk';

import { createServerClient } from './accounts';
import { openStaffPage } from './staff';
import type { Translate } from './translate';

/** Has three photos, and then a video. */
export const SEED_NEWS_TITLE = 'Как подать обращение за пять минут: видеоинструкция';
export const SEED_DOCUMENT_TITLE = 'Если задерживают зарплату';
export const SEED_SAMPLE_TITLE = 'Жалоба на невыплату заработной платы';

const PHOTO_PATH = join(__dirname, '../../assets/icon.png');
export const VIDEO_PATH = join(__dirname, '../../server/dev/seed/content/how-to-appeal.mp4');

function findByTitle<Item extends { title: string }>(items: Item[], title: string): Item {
  const item = items.find((candidate) => candidate.title === title);
  if (!item) {
    throw new Error(`no item has the title "${title}"`);
  }
  return item;
}

export async function getSeedNewsItem(): Promise<NewsItem> {
  const { data } = await listNews({ client: createServerClient() });
  return findByTitle(data.items, SEED_NEWS_TITLE);
}

export async function getSeedStory(): Promise<Story> {
  const { data } = await listStories({ client: createServerClient() });
  return findByTitle(data.items, 'Как обратиться');
}

export async function findDocument(title: string): Promise<Document> {
  const { data } = await listDocuments({ client: createServerClient() });
  return findByTitle(data.items, title);
}

/** Publishes a news item with a photo through the editor's form, and returns its unique title. */
export async function publishNewsItem(page: Page, { hasVideo = false } = {}): Promise<string> {
  const title = `Новость ${randomUUID()}`;
  await openStaffPage(page, 'editor', '/admin/news/new');
  await page.locator('[name="title"]').fill(title);
  await page.locator('[name="body"]').fill('Первый абзац.\n\nВторой абзац.');
  await page.getByLabel('Add photos').setInputFiles(PHOTO_PATH);
  if (hasVideo) {
    await page.getByLabel('Add a video').setInputFiles(VIDEO_PATH);
    await expect(page.getByLabel('Poster')).not.toHaveValue('');
  }
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await page.waitForURL((url) => !url.pathname.endsWith('/new'));
  return title;
}

/** Stars the open news item or document, and waits until its files are saved. */
export async function saveFavorite(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', { name: t('favorites:add') }).click();
  await page.getByText(t('favorites:status.saved'), { exact: true }).waitFor();
}

export async function expectLoadedImage(image: Locator): Promise<void> {
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
}

/** Waits until the page has images in its viewport, and each has loaded or failed. */
export async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const images = Array.from(document.images).filter((image) => {
      const { top, left } = image.getBoundingClientRect();
      return image.checkVisibility() && top < innerHeight && left < innerWidth;
    });
    return images.length > 0 && images.every((image) => image.src && image.complete);
  });
}

/** Drags from the centre of `target` by the given distances. */
export async function swipeElement(target: Locator, deltaX: number, deltaY: number): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const box = await target.evaluate((element) => element.getBoundingClientRect().toJSON());
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + deltaX, box.y + box.height / 2 + deltaY, { steps: 12 });
  await mouse.up();
}
