import type { QueryKey } from '@tanstack/react-query';

import type { FileStorage } from '@/src/services';
import { createFakeServices } from '@/testing/fakes';

import { clearCache, getCacheSizeBytes, pruneQueryCache } from './cacheSize';
import { createQueryClient } from './queryClient';
import { createPinnedKey } from './queryKeys';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

async function fetchAndStore(fileStorage: FileStorage, queryKey: QueryKey, data: string) {
  const fetchedData = await createQueryClient(fileStorage).fetchQuery({
    queryKey,
    queryFn: () => data,
  });
  await jest.advanceTimersByTimeAsync(10);
  return fetchedData;
}

/** Resolves to what a new client finds in the files, or to null. */
function readAfterRestart(fileStorage: FileStorage, queryKey: QueryKey) {
  return createQueryClient(fileStorage).fetchQuery({ queryKey, queryFn: () => null });
}

test('a fetched query is restored after a restart a year later', async () => {
  const { fileStorage } = createFakeServices();
  await fetchAndStore(fileStorage, ['news', { region: 'Москва / [центр]' }], 'feed');

  jest.setSystemTime(Date.now() + YEAR_MS);

  expect(await readAfterRestart(fileStorage, ['news', { region: 'Москва / [центр]' }])).toBe(
    'feed',
  );
});

test('data from setQueryData is restored after a restart', async () => {
  const { fileStorage } = createFakeServices();

  createQueryClient(fileStorage).setQueryData(['news'], 'feed');
  await jest.advanceTimersByTimeAsync(10);

  expect(await readAfterRestart(fileStorage, ['news'])).toBe('feed');
});

test('a full disk does not fail a query', async () => {
  const { fileStorage } = createFakeServices({ isDiskFull: true });

  expect(await fetchAndStore(fileStorage, ['news'], 'feed')).toBe('feed');
});

test('pruneQueryCache deletes the oldest query that is not pinned', async () => {
  const { fileStorage } = createFakeServices();
  const queryKeys = [createPinnedKey('offices'), ['older'], ['newer']];
  for (const queryKey of queryKeys) {
    await fetchAndStore(fileStorage, queryKey, 'data');
  }

  await pruneQueryCache(fileStorage, (await getCacheSizeBytes(fileStorage)) - 1);

  const restored = await Promise.all(queryKeys.map((key) => readAfterRestart(fileStorage, key)));
  expect(restored).toEqual(['data', null, 'data']);
});

test('clearCache keeps only the pinned queries', async () => {
  const { fileStorage } = createFakeServices();
  await fetchAndStore(fileStorage, createPinnedKey('offices'), 'directory');
  await fetchAndStore(fileStorage, ['news'], 'feed');

  await clearCache(fileStorage, createQueryClient(fileStorage));

  expect(await readAfterRestart(fileStorage, createPinnedKey('offices'))).toBe('directory');
  expect(await readAfterRestart(fileStorage, ['news'])).toBeNull();
});
