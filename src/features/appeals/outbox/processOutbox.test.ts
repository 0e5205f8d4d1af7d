import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestOutbox } from '@/testing/appeals/createTestOutbox';
import { FAULTS } from '@/testing/appeals/fakeAppealServer';
import { setUpOutbox } from '@/testing/appeals/setUpOutbox';

import { getUploadFraction, uploadProgressChanged } from './uploadProgress';

test('uploads each file and then files the appeal', async () => {
  const { server, submitAppeal, runOutbox } = setUpOutbox();
  const uploadRoute = `POST /appeals/${await submitAppeal(['first', 'second'])}/attachments`;

  await runOutbox();

  expect(server.requests.map(({ route }) => route)).toEqual([
    uploadRoute,
    uploadRoute,
    'POST /appeals',
  ]);
});

test('removes an acknowledged entry and its files', async () => {
  const { fileStorage, submitAppeal, runOutbox, listEntries } = setUpOutbox();
  await submitAppeal(['file']);

  await runOutbox();

  expect([...(await listEntries()), ...(await fileStorage.listFiles('durable/'))]).toEqual([]);
});

test('reports progress by the share of uploaded bytes', async () => {
  const { submitAppeal, runOutbox } = setUpOutbox();
  const appealId = await submitAppeal(['1', '234']);
  const fractions: (number | null)[] = [];
  const unsubscribe = uploadProgressChanged.subscribe(() =>
    fractions.push(getUploadFraction(appealId)),
  );

  await runOutbox();

  unsubscribe();
  expect(fractions).toEqual([0, 0.25, 1, null]);
});

test('sends an entry once when runs are started in parallel', async () => {
  const { server, submitAppeal, runOutbox } = setUpOutbox();
  await submitAppeal();

  await Promise.all([runOutbox(), runOutbox(), runOutbox()]);

  expect(server.requests).toHaveLength(1);
});

describe.each([
  'offline',
  'lostResponse',
  'requestTimeout',
  'serverError',
  'portalPage',
  'proxyJson',
  'proxyRefusal',
] as const)('the fault %s', (faultName) => {
  test.each([
    ['an upload', ['file']],
    ['the appeal', []],
  ])('on %s leaves the entry sending', async (_name, fileContents) => {
    const { server, submitAppeal, runOutbox, listEntries } = setUpOutbox();
    await submitAppeal(fileContents);
    server.faults.push(FAULTS[faultName]);

    await runOutbox();

    expect(await listEntries()).toMatchObject([
      { status: 'sending', failureCount: 1, uploadedAttachmentIds: [] },
    ]);
  });
});

test('keeps an entry whose response has no registrationNo', async () => {
  const { server, submitAppeal, runOutbox, listEntries } = setUpOutbox();
  const id = await submitAppeal();
  server.faults.push(async () => ({ data: { id } }));

  await runOutbox();

  expect(await listEntries()).toMatchObject([{ status: 'sending' }]);
});

test('does not send a finished upload again', async () => {
  const { server, submitAppeal, runOutbox } = setUpOutbox();
  await submitAppeal(['first', 'second']);
  server.faults.push(FAULTS.none, FAULTS.offline);
  await runOutbox();

  await runOutbox();

  expect(server.countUploads()).toBe(3);
});

test('waits for the stored deadline', async () => {
  const { server, submitAppeal, runOutbox } = setUpOutbox();
  await submitAppeal();
  server.faults.push(FAULTS.offline);
  await runOutbox();

  const nextAttemptAtMs = await runOutbox({ ignoreDeadlines: false });

  expect(nextAttemptAtMs).toBe(Date.now() + 60_000);
  expect(server.requests).toHaveLength(1);
});

test('sends nothing of another account', async () => {
  const { server, fileStorage, runOutbox } = setUpOutbox();
  await createTestOutbox(fileStorage).submitAppeal();

  await runOutbox();

  expect(server.requests).toEqual([]);
});

test('asks for a retry in a minute when the storage cannot be read', async () => {
  const { runOutbox } = setUpOutbox();
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('database is locked'));

  expect(await runOutbox()).toBe(Date.now() + 60_000);
});
