import { FAULTS } from '@/testing/appeals/fakeAppealServer';
import { setUpOutbox } from '@/testing/appeals/setUpOutbox';
import { createTestAppeal } from '@/testing/appeals/testAppeals';
import { createProblem } from '@/testing/fakeApi';

import { resendAppeal } from '../storage/transitions';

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
