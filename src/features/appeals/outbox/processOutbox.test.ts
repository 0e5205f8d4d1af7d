import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestOutbox } from '@/testing/appeals/createTestOutbox';
import { FAULTS, installFakeAppealServer } from '@/testing/appeals/fakeAppealServer';
import { createTestAppeal } from '@/testing/appeals/testAppeals';
import { createProblem } from '@/testing/fakeApi';
import { createFakeServices } from '@/testing/fakes';

import { resendAppeal } from '../storage/transitions';
import { type OutboxOptions, processOutbox } from './processOutbox';
import { getUploadFraction, uploadProgressChanged } from './uploadProgress';

function setUpOutbox() {
  const { fileStorage } = createFakeServices();
  const server = installFakeAppealServer(fileStorage);
  const outbox = createTestOutbox(fileStorage);
  const runOutbox = (options?: Partial<OutboxOptions>) =>
    processOutbox({ ...outbox.options, ignoreDeadlines: true, ...options });
  return { ...outbox, server, fileStorage, runOutbox };
}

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

test('on a 409 reports the appeal that the server holds', async () => {
  const { server, submitAppeal, runOutbox } = setUpOutbox();
  const storedAppeal = createTestAppeal({ id: await submitAppeal(), surname: 'Сидоров' });
  server.appeals.set(storedAppeal.id, storedAppeal);
  const onAppealFiled = jest.fn();

  await runOutbox({ onAppealFiled });

  expect(onAppealFiled).toHaveBeenCalledWith(storedAppeal);
});

test('uploads the files again after the server has deleted them', async () => {
  const { server, submitAppeal, runOutbox } = setUpOutbox();
  await submitAppeal(['file']);
  server.faults.push(FAULTS.none, FAULTS.offline);
  await runOutbox();
  server.deleteUnboundUploads();

  await runOutbox();

  expect(server.appeals.size).toBe(1);
});

test('treats a second attachment_missing as a refusal', async () => {
  const { server, submitAppeal, runOutbox, listEntries } = setUpOutbox();
  await submitAppeal(['file']);
  const reportMissingFile = async () => createProblem(422, 'attachment_missing');
  server.faults.push(FAULTS.none, reportMissingFile, FAULTS.none, reportMissingFile);

  await runOutbox();

  expect(await listEntries()).toMatchObject([{ refusal: { code: 'attachment_missing' } }]);
});

test('leaves the entry unchanged after a 401', async () => {
  const { server, submitAppeal, runOutbox, listEntries } = setUpOutbox();
  await submitAppeal();
  const expectedEntries = await listEntries();
  server.faults.push(FAULTS.unauthorized);

  await runOutbox();

  expect(await listEntries()).toEqual(expectedEntries);
});

test('sends nothing of another account', async () => {
  const { server, fileStorage, runOutbox } = setUpOutbox();
  await createTestOutbox(fileStorage).submitAppeal();

  await runOutbox();

  expect(server.requests).toEqual([]);
});

test('does not retry a refusal', async () => {
  const { server, submitAppeal, runOutbox, listEntries } = setUpOutbox();
  await submitAppeal();
  server.faults.push(FAULTS.refusal);
  await runOutbox();

  await runOutbox();

  expect(await listEntries()).toMatchObject([{ refusal: { code: 'appeal_quota_exceeded' } }]);
});

test('sends a refused entry under the same id after resendAppeal', async () => {
  const { accountId, server, submitAppeal, runOutbox } = setUpOutbox();
  const appealId = await submitAppeal();
  server.faults.push(FAULTS.refusal);
  await runOutbox();

  await resendAppeal(accountId, appealId);
  await runOutbox({ ignoreDeadlines: false });

  expect([...server.appeals.keys()]).toEqual([appealId]);
});

test('refuses an entry whose local file is missing, and names the file', async () => {
  const { fileStorage, submitAppeal, runOutbox, listEntries } = setUpOutbox();
  await submitAppeal(['first', 'second']);
  const [entry] = await listEntries();
  await fileStorage.deletePath(entry!.values.attachments[1]!.path);

  await runOutbox();

  expect(await listEntries()).toMatchObject([
    { refusal: { code: 'local_file_missing', fileName: 'scan-2.pdf' } },
  ]);
});

test.each(['serverError', 'refusal'] as const)(
  'an entry that fails with a %s does not block the next',
  async (faultName) => {
    const { server, submitAppeal, runOutbox } = setUpOutbox();
    await submitAppeal();
    jest.advanceTimersByTime(1000);
    const secondAppealId = await submitAppeal();
    server.faults.push(FAULTS[faultName]);

    await runOutbox();

    expect([...server.appeals.keys()]).toEqual([secondAppealId]);
  },
);

test('asks for a retry in a minute when the storage cannot be read', async () => {
  const { runOutbox } = setUpOutbox();
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('database is locked'));

  expect(await runOutbox()).toBe(Date.now() + 60_000);
});
