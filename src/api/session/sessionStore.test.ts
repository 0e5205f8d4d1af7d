import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FilePath } from '@/src/services';
import { createProblem, installFakeApi } from '@/testing/fakeApi';
import { createFakeServices } from '@/testing/fakes';
import { TEST_API_URL, TEST_TOKEN, TEST_USER } from '@/testing/testSession';

import { createQueryClient } from '../cache/queryClient';
import { createPrivateKey } from '../cache/queryKeys';
import { getCurrentUser } from '../generated/sdk';
import {
  getAccountDirectory,
  getAccountKeyPrefix,
  getPrivateCacheDirectory,
} from './accountStorage';
import { createSessionStore } from './sessionStore';
import { readStoredSession } from './storedSession';

const OTHER_USER = { ...TEST_USER, id: '7c1e9d30-2b4a-4f68-8d15-a3e6b0c94f27' };
const DRAFT_PATH: FilePath = `${getAccountDirectory(TEST_USER.id)}/scan.pdf`;
const OTHER_DRAFT_PATH: FilePath = `${getAccountDirectory(OTHER_USER.id)}/scan.pdf`;

async function signIn() {
  const services = createFakeServices();
  const { fileStorage } = services;
  const queryClient = createQueryClient(fileStorage);
  const store = createSessionStore({
    apiUrl: TEST_API_URL,
    services,
    queryClient,
    initialSession: null,
  });
  await store.actions.startSession({ token: TEST_TOKEN, user: TEST_USER });

  async function listPaths() {
    const files = [
      ...(await fileStorage.listFiles('durable/')),
      ...(await fileStorage.listFiles('cache/')),
    ];
    return files.map((file) => file.path);
  }
  return { ...services, ...store, queryClient, listPaths };
}

test.each([
  ['unauthorized', 'expired'],
  ['account_deleted', 'accountDeleted'],
])('a 401 with the code %s ends the session as %s', async (code, reason) => {
  installFakeApi({ 'GET /me': () => createProblem(401, code) });
  const { getState } = await signIn();

  await expect(getCurrentUser({ client: getState().apiClient })).rejects.toThrow();

  expect(getState()).toMatchObject({ user: null, endedSession: { reason } });
});

test('a 401 for an earlier token leaves the current session', async () => {
  installFakeApi({ 'GET /me': () => createProblem(401, 'account_deleted') });
  const { getState, actions } = await signIn();
  const earlierClient = getState().apiClient;
  await actions.startSession({ token: 'other-token', user: OTHER_USER });

  await expect(getCurrentUser({ client: earlierClient })).rejects.toThrow();

  expect(getState().user).toEqual(OTHER_USER);
});

test('a profile that arrives after signing out does not store the session again', async () => {
  const { actions, secureStorage } = await signIn();
  await actions.endSession('signedOut');

  await actions.updateUser(TEST_USER);

  expect(await readStoredSession(secureStorage)).toBeNull();
});

test('signing out deletes private queries and downloads, and keeps drafts', async () => {
  const { actions, fileStorage, queryClient, listPaths } = await signIn();
  queryClient.setQueryData(createPrivateKey(TEST_USER.id, 'appeals'), 'private text');
  await jest.advanceTimersByTimeAsync(10);
  await fileStorage.writeText(`${getPrivateCacheDirectory(TEST_USER.id)}/reply.pdf`, 'reply');
  await fileStorage.writeText(DRAFT_PATH, 'scan');
  expect(await listPaths()).toHaveLength(3);

  await actions.endSession('signedOut');

  expect(await listPaths()).toEqual([DRAFT_PATH]);
});

test('a private query fetched just before signing out is not left on disk', async () => {
  const { actions, queryClient, listPaths } = await signIn();
  const queryKey = createPrivateKey(TEST_USER.id, 'appeals');
  await queryClient.fetchQuery({ queryKey, queryFn: () => 'private text' });

  await actions.endSession('signedOut');
  await jest.advanceTimersByTimeAsync(10);

  expect(await listPaths()).toEqual([]);
});

test("deleting the account leaves only another account's files", async () => {
  const { actions, fileStorage, listPaths } = await signIn();
  for (const path of [
    DRAFT_PATH,
    OTHER_DRAFT_PATH,
    'durable/favorites/law.pdf',
    'cache/photo.jpg',
  ] as const) {
    await fileStorage.writeText(path, 'content');
  }

  await actions.endSession('accountDeleted');

  expect(await listPaths()).toEqual([OTHER_DRAFT_PATH]);
});

test("deleting the account leaves only the settings and another account's keys", async () => {
  const { actions } = await signIn();
  const keptKeys = ['settings', `${getAccountKeyPrefix(OTHER_USER.id)}draft`];
  const deletedKeys = ['favorites', `${getAccountKeyPrefix(TEST_USER.id)}draft`];
  await AsyncStorage.multiSet([...keptKeys, ...deletedKeys].map((key) => [key, '{}']));

  await actions.endSession('accountDeleted');

  expect(await AsyncStorage.getAllKeys()).toEqual(keptKeys);
});

test('a deletion removes the pictures of the news that was read', async () => {
  const { actions, imageCache } = await signIn();
  const deleteImages = jest.spyOn(imageCache, 'deleteImages');

  await actions.endSession('accountDeleted');

  expect(deleteImages).toHaveBeenCalled();
});
