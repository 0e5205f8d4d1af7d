import { readStoredSession, writeStoredSession } from '@/src/api';
import type { Services } from '@/src/services';
import { createFakeServices } from '@/testing/fakes';
import { TEST_TOKEN, TEST_USER } from '@/testing/testSession';

import { deletePreviousInstallation } from './firstLaunch';

async function storeSessionAndFile({ secureStorage, fileStorage }: Services) {
  await writeStoredSession(secureStorage, { token: TEST_TOKEN, user: TEST_USER });
  await fileStorage.writeText('durable/scan.pdf', 'scan');
}

test('the first launch deletes the token and files of an earlier installation', async () => {
  const services = createFakeServices();
  await storeSessionAndFile(services);

  await deletePreviousInstallation(services);

  expect(await readStoredSession(services.secureStorage)).toBeNull();
  expect(await services.fileStorage.listFiles('durable/')).toEqual([]);
});

test('a later launch keeps the token and files', async () => {
  const services = createFakeServices();
  await deletePreviousInstallation(services);
  await storeSessionAndFile(services);

  await deletePreviousInstallation(services);

  expect(await readStoredSession(services.secureStorage)).toMatchObject({ token: TEST_TOKEN });
  expect(await services.fileStorage.listFiles('durable/')).toHaveLength(1);
});
