import { createApiClient, pruneDownloadCache, pruneQueryCache } from '@/src/api';
import {
  type ContentItem,
  getCachePath,
  getDocumentFile,
  listOfflineFiles,
  SAVED_FILES_DIRECTORY,
} from '@/src/features/content';
import { FileStorageError } from '@/src/services';
import { installFakeApi, TEST_API_URL } from '@/testing';
import { createFakeServices } from '@/testing/fakes';
import {
  createTestDocument,
  createTestMediaItem,
  createTestMediaUrl,
  createTestNewsItem,
} from '@/testing/testContent';

import { syncFavorites } from '../api/syncFavorites';
import {
  deleteUnusedFiles,
  listFavorites,
  saveFavoriteFiles,
  updateFavorite,
} from './favoriteFiles';
import { deleteRecord, writeRecord } from './favoriteRecords';

const NETWORK_ERROR = new FileStorageError('network', 'connection reset');
const document = createTestDocument();
const newVersion = {
  ...document,
  fileUrl: createTestMediaUrl(),
  updatedAt: '2026-04-01T09:00:00Z',
};

function createStore() {
  const { fileStorage, sourceFiles } = createFakeServices();
  const dependencies = { fileStorage, apiClient: createApiClient({ apiUrl: TEST_API_URL }) };

  function serveFile(url: string, content: string | FileStorageError = 'bytes') {
    sourceFiles.setContent(TEST_API_URL + url, content);
  }
  function starItem(item: ContentItem) {
    return writeRecord(fileStorage, { item, savedAtMs: 1, fetchedAtMs: 1 });
  }
  async function saveItem(item: ContentItem) {
    listOfflineFiles(item).forEach(({ url }) => serveFile(url));
    await starItem(item);
    await saveFavoriteFiles(dependencies, item);
  }
  return { ...dependencies, serveFile, starItem, saveItem };
}

test('a news item is saved without its video', async () => {
  const store = createStore();
  const video = createTestMediaItem({ kind: 'video' });
  const item = createTestNewsItem({ media: [video] });
  store.serveFile(video.thumbUrl);
  await store.starItem(item);

  await saveFavoriteFiles(store, item);

  expect(await listFavorites(store.fileStorage)).toMatchObject([{ isSaved: true }]);
});

test('a favorite whose last download was interrupted is not saved', async () => {
  const store = createStore();
  const photo = createTestMediaItem();
  const item = createTestNewsItem({ media: [photo] });
  store.serveFile(photo.thumbUrl);
  store.serveFile(photo.url, NETWORK_ERROR);
  await store.starItem(item);

  await expect(saveFavoriteFiles(store, item)).rejects.toBe(NETWORK_ERROR);

  expect(await listFavorites(store.fileStorage)).toMatchObject([{ isSaved: false }]);
});

test('a cached document is saved with no download', async () => {
  const store = createStore();
  await store.fileStorage.writeText(getCachePath(getDocumentFile(document)), 'bytes');
  await store.starItem(document);

  await saveFavoriteFiles(store, document);

  expect(await listFavorites(store.fileStorage)).toMatchObject([{ isSaved: true }]);
});

test('pruning the cache deletes a download and no favorite', async () => {
  const { fileStorage, saveItem } = createStore();
  await saveItem(document);
  await fileStorage.writeText(getCachePath(getDocumentFile(createTestDocument())), 'bytes');

  await Promise.all([pruneDownloadCache(fileStorage, 0), pruneQueryCache(fileStorage, 0)]);

  expect(await fileStorage.listFiles('cache/')).toEqual([]);
  expect(await listFavorites(fileStorage)).toMatchObject([{ isSaved: true }]);
});

test('syncFavorites saves the new version of a document', async () => {
  const store = createStore();
  await store.saveItem(document);
  installFakeApi({ 'GET /documents': () => ({ data: { items: [newVersion] } }) });
  store.serveFile(newVersion.fileUrl);

  await syncFavorites(store);

  expect(await listFavorites(store.fileStorage)).toMatchObject([
    { item: newVersion, isSaved: true },
  ]);
});

test('syncFavorites keeps an unpublished document', async () => {
  const store = createStore();
  await store.saveItem(document);
  installFakeApi({ 'GET /documents': () => ({ data: { items: [] } }) });

  await syncFavorites(store);

  expect(await listFavorites(store.fileStorage)).toMatchObject([{ item: document, isSaved: true }]);
});

test('a failed update keeps the previous version saved', async () => {
  const store = createStore();
  await store.saveItem(document);
  store.serveFile(newVersion.fileUrl, NETWORK_ERROR);

  await expect(updateFavorite(store, newVersion)).rejects.toBe(NETWORK_ERROR);

  expect(await listFavorites(store.fileStorage)).toMatchObject([{ item: document, isSaved: true }]);
});

test('a favorite that is removed during its update stays removed', async () => {
  const store = createStore();
  await store.saveItem(document);
  jest.spyOn(store.fileStorage, 'downloadFile').mockImplementation(async ({ path }) => {
    await deleteRecord(store.fileStorage, document.id);
    return { path, sizeBytes: 1, modifiedAtMs: 1 };
  });

  await updateFavorite(store, newVersion);

  expect(await listFavorites(store.fileStorage)).toEqual([]);
});

test('a favorite that is removed during its first download starts no second one', async () => {
  const store = createStore();
  const item = createTestNewsItem();
  await store.starItem(item);
  jest.spyOn(store.fileStorage, 'downloadFile').mockImplementation(async ({ path }) => {
    await deleteRecord(store.fileStorage, item.id);
    return { path, sizeBytes: 1, modifiedAtMs: 1 };
  });

  await saveFavoriteFiles(store, item);

  expect(store.fileStorage.downloadFile).toHaveBeenCalledTimes(1);
});

test('deleteUnusedFiles keeps only the files of current favorites', async () => {
  const { fileStorage, saveItem } = createStore();
  const removedItem = createTestNewsItem();
  await saveItem(document);
  await saveItem(removedItem);
  await deleteRecord(fileStorage, removedItem.id);

  await deleteUnusedFiles(fileStorage);

  expect(await fileStorage.listFiles(SAVED_FILES_DIRECTORY)).toMatchObject([
    { path: expect.stringMatching(/\.pdf$/) },
  ]);
});
