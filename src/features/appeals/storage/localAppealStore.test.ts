import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAccountKeyPrefix } from '@/src/api';
import { createTestOutbox } from '@/testing/appeals/createTestOutbox';
import { createTestValues } from '@/testing/appeals/testAppeals';
import { createFakeServices } from '@/testing/fakes';
import { TEST_USER } from '@/testing/testSession';

import formatVersion1 from './fixtures/formatVersion1.json';
import type { DraftContent, RefusedAppeal } from './localAppeal';
import { countUnsentAppeals, listLocalAppeals } from './localAppealStore';
import {
  convertToDraft,
  recordFailure,
  recordRefusal,
  saveDraft,
  submitDraft,
} from './transitions';

const accountId = TEST_USER.id;

function createContent(text: string): DraftContent {
  return { id: 'draft-id', type: 'general', values: createTestValues({ text }) };
}

function storeFixture() {
  return AsyncStorage.multiSet(
    Object.entries(formatVersion1).map(([key, record]) => [key, JSON.stringify(record)]),
  );
}

async function createRefusedAppeal() {
  const { fileStorage } = createFakeServices();
  const outbox = createTestOutbox(fileStorage, accountId);
  const appealId = await outbox.submitAppeal(['first', 'second']);
  await recordRefusal(accountId, appealId, { code: 'office_unavailable', fieldNames: [] });
  const [appeal] = await outbox.listEntries();
  return { appeal: appeal as RefusedAppeal, fileStorage };
}

test('opens records in format version 1 with every field intact', async () => {
  await storeFixture();

  expect(await listLocalAppeals(accountId)).toEqual(Object.values(formatVersion1));
});

test('lists the other records when one is corrupted', async () => {
  await storeFixture();
  await AsyncStorage.setItem(`${getAccountKeyPrefix(accountId)}appeals/corrupted`, '{"id":');

  expect(await listLocalAppeals(accountId)).toHaveLength(3);
});

test('lists nothing of another account', async () => {
  await storeFixture();

  expect(await listLocalAppeals('another-account')).toEqual([]);
});

test('countUnsentAppeals counts sending and refused entries as the outbox', async () => {
  await storeFixture();

  expect(await countUnsentAppeals(accountId)).toEqual({ draftCount: 1, outboxCount: 2 });
});

test('keeps the last of several saves that overlap', async () => {
  await Promise.all(['П', 'Пр', 'Про'].map((text) => saveDraft(accountId, createContent(text))));

  expect(await listLocalAppeals(accountId)).toMatchObject([{ values: { text: 'Про' } }]);
});

test('submitDraft changes the status in one write', async () => {
  await saveDraft(accountId, createContent('draft'));
  jest.mocked(AsyncStorage.setItem).mockClear();

  await submitDraft(accountId, createContent('submitted'));

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
  expect(await listLocalAppeals(accountId)).toMatchObject([{ status: 'sending' }]);
});

test.each([
  ['saveDraft', saveDraft],
  ['submitDraft', submitDraft],
])('%s does not change a submitted appeal', async (_name, writeContent) => {
  await submitDraft(accountId, createContent('submitted'));

  await writeContent(accountId, createContent('late edit'));

  expect(await listLocalAppeals(accountId)).toMatchObject([
    { status: 'sending', values: { text: 'submitted' } },
  ]);
});

test('recordFailure does not restore an entry that was deleted during its attempt', async () => {
  await submitDraft(accountId, createContent('submitted'));
  await AsyncStorage.clear();

  await recordFailure(accountId, 'draft-id', { failureCount: 1, nextAttemptAtMs: 1 });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

describe('convertToDraft', () => {
  test('replaces the entry with a draft that has its values and files', async () => {
    const { appeal, fileStorage } = await createRefusedAppeal();

    await convertToDraft({ accountId, fileStorage }, appeal);

    const drafts = await listLocalAppeals(accountId);
    const contents = drafts[0]!.values.attachments.map(({ path }) => fileStorage.readText(path));
    expect(drafts).toMatchObject([{ status: 'draft', values: { text: appeal.values.text } }]);
    expect(await Promise.all(contents)).toEqual(['first', 'second']);
  });

  test('reuses no id', async () => {
    const { appeal, fileStorage } = await createRefusedAppeal();
    const oldIds = [appeal.id, ...appeal.values.attachments.map(({ id }) => id)];

    await convertToDraft({ accountId, fileStorage }, appeal);

    expect(JSON.stringify(await listLocalAppeals(accountId))).not.toMatch(
      new RegExp(oldIds.join('|')),
    );
  });

  test('leaves out an attachment whose file is missing', async () => {
    const { appeal, fileStorage } = await createRefusedAppeal();
    await fileStorage.deletePath(appeal.values.attachments[0]!.path);

    await convertToDraft({ accountId, fileStorage }, appeal);

    expect(await listLocalAppeals(accountId)).toMatchObject([
      { values: { attachments: [{ fileName: 'scan-2.pdf' }] } },
    ]);
  });
});
