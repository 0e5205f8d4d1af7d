import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAccountDirectory, getAccountKeyPrefix } from '@/src/api';
import type { Appeal } from '@/src/api/generated/sdk';
import type { FilePath } from '@/src/services';
import { listStoredKeys, readStoredValue, writeStoredValue } from '@/src/storage/keyValueStore';

import {
  type AdditionDraft,
  additionDraftSchema,
  createEmptyDraft,
  isDraftEmpty,
} from '../rules/additionDraft';

function getKeyPrefix(accountId: string): string {
  return `${getAccountKeyPrefix(accountId)}additions/`;
}

export function getAdditionDirectory({ id, userId }: Appeal): FilePath {
  return `${getAccountDirectory(userId)}/additions/${id}`;
}

export async function readAdditionDraft({ id, userId }: Appeal): Promise<AdditionDraft> {
  const draft = await readStoredValue(getKeyPrefix(userId) + id, additionDraftSchema);
  return draft ?? createEmptyDraft();
}

/** Removes the record if `draft` is empty. */
export function writeAdditionDraft({ id, userId }: Appeal, draft: AdditionDraft): Promise<void> {
  const key = getKeyPrefix(userId) + id;
  return isDraftEmpty(draft) ? AsyncStorage.removeItem(key) : writeStoredValue(key, draft);
}

export async function countAdditionDrafts(accountId: string): Promise<number> {
  return (await listStoredKeys(getKeyPrefix(accountId))).length;
}
