import type { Page } from '@playwright/test';

import { listNews, listStories, type NewsPage } from '@/src/api/generated/sdk';

import { type AppDriver, createServerClient, expect, type FakeDevice, test } from './support';
import { publishNewsItem, SEED_NEWS_TITLE, waitForImages } from './support/content';

/** The feed, its regions and the stories. */
const FEED_QUERY_COUNT = 3;

async function cacheFeed(app: AppDriver, device: FakeDevice) {
  await app.open();
  await expect
    .poll(async () => (await device.listFilePaths()).filter((path) => path.includes('/public/')))
    .toHaveLength(FEED_QUERY_COUNT);
}

async function waitForFeedPage(page: Page): Promise<NewsPage> {
  return (await page.waitForResponse('**/api/v1/news?*')).json();
}

test('the app opens on the feed', async ({ page, app }) => {
  await app.open();

  await expect(app.getTab('News')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('button', { name: SEED_NEWS_TITLE })).toBeVisible();
});

test('the feed requests no full-size picture and no video', async ({ page, app }) => {
  const requestedPaths: string[] = [];
  page.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname));

  const [{ items }] = await Promise.all([waitForFeedPage(page), app.open()]);
  await expect.poll(() => requestedPaths).toContain(items[0]?.coverUrl);
  await waitForImages(page);

  const { data: stories } = await listStories({ client: createServerClient() });
  const fullSizeUrls = [
    ...items.flatMap(({ media }) => media.map(({ url }) => url)),
    ...stories.items.flatMap(({ slides }) => slides.map(({ imageUrl }) => imageUrl)),
  ];
  expect(requestedPaths.filter((path) => fullSizeUrls.includes(path))).toEqual([]);
});

test('an item published during scrolling repeats no card', async ({ page, context, app }) => {
  const [firstPage] = await Promise.all([waitForFeedPage(page), app.open()]);
  await publishNewsItem(await context.newPage());

  const [secondPage] = await Promise.all([
    waitForFeedPage(page),
    app.getButton('Show more').dispatchEvent('click'),
  ]);

  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(40);
});

test('scrolling reaches the third page', async ({ page, app }) => {
  const { data } = await listNews({ client: createServerClient(), query: { page: 3 } });
  const card = page.getByRole('button', { name: String(data.items[0]?.title) });
  await app.open();
  await app.getHeading('Latest').hover();

  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 700);
        return card.count();
      },
      { intervals: [100] },
    )
    .toBe(1);
});

test('the region filter leaves out other news', async ({ page, app }) => {
  await app.open();

  await app.getButton('Region').click();
  await page.getByRole('radio', { name: 'Камчатский край' }).click();

  await expect(page.getByRole('button', { name: 'Сорок две семьи' })).toBeVisible();
  await expect(page.getByText(SEED_NEWS_TITLE)).toBeHidden();
});

test('a cold start shows the cached feed while no request is answered', async ({
  page,
  app,
  device,
}) => {
  await cacheFeed(app, device);
  await app.stallRequests('/');

  await app.open();

  await expect(page.getByRole('button', { name: SEED_NEWS_TITLE })).toBeVisible();
});

test('offline, the cached feed says when it was last updated', async ({ page, app, device }) => {
  await cacheFeed(app, device);
  await device.setOffline(true);

  await app.open();

  await expect(page.getByText(/^Last updated/)).toBeVisible();
});

test('with no cache, a reconnect replaces "No connection" with the feed', async ({
  page,
  app,
  device,
}) => {
  await device.setOffline(true);
  await app.open();
  await expect(app.getHeading('No connection')).toBeVisible();

  await device.setOffline(false);

  await expect(page.getByRole('button', { name: SEED_NEWS_TITLE })).toBeVisible();
});
