import { getQueryClient } from '@/app/getQueryClient';
import { runBackgroundTask } from '@/app/runBackgroundTask';
import {
  createApiClient,
  createQueryClient,
  deleteStoredSession,
  writeStoredSession,
} from '@/src/api';
import { installFakeApi, TEST_API_URL, TEST_USER } from '@/testing';
import { createTestOutbox } from '@/testing/appeals/createTestOutbox';
import { installFakeAppealServer } from '@/testing/appeals/fakeAppealServer';
import { createFakeServices } from '@/testing/fakes';

import { getAppealListQueryOptions } from '../api/appealQueries';

/** Caches an empty list through `openCache` and queues an appeal. The list cannot be fetched again. */
async function queueAppeal(openCache: typeof getQueryClient) {
  const services = createFakeServices();
  const { secureStorage, fileStorage } = services;

  async function listAppeals() {
    const options = getAppealListQueryOptions(
      createApiClient({ apiUrl: TEST_API_URL }),
      TEST_USER.id,
    );
    const { pages } = await openCache(fileStorage).ensureInfiniteQueryData(options);
    await jest.advanceTimersByTimeAsync(0);
    return pages.flatMap(({ items }) => items);
  }
  async function runTask() {
    await runBackgroundTask(services, TEST_API_URL);
    await jest.advanceTimersByTimeAsync(0);
  }

  installFakeApi({ 'GET /appeals': () => ({ data: { items: [], page: 1, hasMore: false } }) });
  await listAppeals();
  const server = installFakeAppealServer(fileStorage);
  await writeStoredSession(secureStorage, { token: TEST_USER.id, user: TEST_USER });
  const appealId = await createTestOutbox(fileStorage, TEST_USER.id).submitAppeal();
  return { secureStorage, server, appealId, listAppeals, runTask };
}

test.each([
  ['a suspended app', getQueryClient],
  ['an app that starts later', createQueryClient],
])('%s lists offline the appeal that the task filed', async (_title, openCache) => {
  const { appealId, listAppeals, runTask } = await queueAppeal(openCache);

  await runTask();

  expect(await listAppeals()).toMatchObject([{ id: appealId }]);
});

test('the task caches nothing after a sign-out during its request', async () => {
  const { secureStorage, server, listAppeals, runTask } = await queueAppeal(createQueryClient);
  server.faults.push((forwardRequest) => deleteStoredSession(secureStorage).then(forwardRequest));

  await runTask();

  expect(await listAppeals()).toEqual([]);
});
