import { act, renderHook, waitFor } from '@testing-library/react-native';

import type { Services } from '@/src/services';
import { createProviders, installFakeApi } from '@/testing';

import { useNewsFeed } from './useNewsFeed';

const SCROLLED_PAGE_COUNT = 5;

async function renderFeed(services?: Partial<Services>) {
  const { wrapper, ...context } = await createProviders({ services });
  const { result } = renderHook(() => useNewsFeed(undefined), { wrapper });
  const getPageCount = () => result.current.feed.data?.pages.length;
  await waitFor(() => expect(getPageCount()).toBeDefined());
  return { ...context, result, getPageCount };
}

async function renderScrolledFeed() {
  installFakeApi({
    'GET /news': ({ query }) => ({ data: { items: [], nextCursor: `${query.cursor}+` } }),
  });
  const context = await renderFeed();
  await act(async () => {
    for (let pageCount = 1; pageCount < SCROLLED_PAGE_COUNT; pageCount += 1) {
      await context.result.current.feed.fetchNextPage();
    }
    await jest.runOnlyPendingTimersAsync();
  });
  return context;
}

test('a refresh starts the feed again from its first page', async () => {
  const { result, getPageCount } = await renderScrolledFeed();

  await act(() => result.current.refreshFeed());

  await waitFor(() => expect(getPageCount()).toBe(1));
});

test('a refresh replaces a pending request for the next page', async () => {
  const { result, getPageCount } = await renderScrolledFeed();

  await act(() => Promise.all([result.current.feed.fetchNextPage(), result.current.refreshFeed()]));

  await waitFor(() => expect(getPageCount()).toBe(1));
});

test('a failed refresh keeps the loaded pages', async () => {
  const { result, getPageCount } = await renderScrolledFeed();
  installFakeApi();

  await act(() => result.current.refreshFeed());
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(getPageCount()).toBe(SCROLLED_PAGE_COUNT);
});

test('a restart restores the first three pages', async () => {
  const { services } = await renderScrolledFeed();
  installFakeApi();

  // A copy has the same files, and gets a new query client.
  const { getPageCount } = await renderFeed({ fileStorage: { ...services.fileStorage } });

  expect(getPageCount()).toBe(3);
});
