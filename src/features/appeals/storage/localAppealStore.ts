import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAccountKeyPrefix } from '@/src/api';
import type { FileStorage } from '@/src/services';
import { listStoredKeys, readStoredValue, writeStoredValue } from '@/src/storage/keyValueStore';
import { parseJson } from '@/src/storage/parseJson';
import { createEmitter } from '@/src/utils/emitter';
import { createTaskQueue } from '@/src/utils/taskQueue';

import { getAppealDirectory, localAppealSchema } from './localAppeal';
import type { LocalAppeal } from './localAppeal';

export interface AccountStorage {
  accountId: string;
  fileStorage: FileStorage;
}

// The form and the outbox both read and then write a record, so accesses are serialized.
const enqueueAccess = createTaskQueue();

/** Emits after each write or removal. */
export const localAppealsChanged = createEmitter();

function getKeyPrefix(accountId: string): string {
  return `${getAccountKeyPrefix(accountId)}appeals/`;
}

/** Lists an account's drafts and outbox entries, newest first. Skips an unreadable record. */
export function listLocalAppeals(accountId: string): Promise<LocalAppeal[]> {
  return enqueueAccess(async () => {
    const records = await AsyncStorage.multiGet(await listStoredKeys(getKeyPrefix(accountId)));
    return records
      .flatMap(([, json]) => parseJson(json, localAppealSchema) ?? [])
      .sort((left, right) => right.updatedAtMs - left.updatedAtMs);
  });
}

/**
 * Atomically replaces a record with the result of `getReplacement`, which receives null if there
 * is no record, and returns null to write nothing.
 */
export function updateLocalAppeal(
  accountId: string,
  appealId: string,
  getReplacement: (storedAppeal: LocalAppeal | null) => LocalAppeal | null,
): Promise<void> {
  const key = getKeyPrefix(accountId) + appealId;
  return enqueueAccess(async () => {
    const replacement = getReplacement(await readStoredValue(key, localAppealSchema));
    if (!replacement) {
      return;
    }
    await writeStoredValue(key, localAppealSchema.parse(replacement));
    localAppealsChanged.emit();
  });
}

/** Deletes the record before its files, so that a crash leaves no record with missing files. */
export async function removeLocalAppeal(
  { accountId, fileStorage }: AccountStorage,
  appealId: string,
): Promise<void> {
  await enqueueAccess(() => AsyncStorage.removeItem(getKeyPrefix(accountId) + appealId));
  localAppealsChanged.emit();
  await fileStorage.deletePath(getAppealDirectory(accountId, appealId));
}

export async function countUnsentAppeals(
  accountId: string,
): Promise<{ draftCount: number; outboxCount: number }> {
  const localAppeals = await listLocalAppeals(accountId);
  const draftCount = localAppeals.filter(({ status }) => status === 'draft').length;
  return { draftCount, outboxCount: localAppeals.length - draftCount };
}
