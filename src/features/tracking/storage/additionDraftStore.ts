import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAccountDirectory, getAccountKeyPrefix } from '@/src/api';
import type { Appeal } from '@/src/api/generated/sdk';
import type { FilePath } from '@/src/services';
import { parseJson } from '@/src/storage/parseJson';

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
  const json = await AsyncStorage.getItem(getKeyPrefix(userId) + id);
  return parseJson(json, additionDraftSchema) ?? createEmptyDraft();
}

/** Removes the record if `draft` is empty. */
export function writeAdditionDraft({ id, userId }: Appeal, draft: AdditionDraft): Promise<void> {
  const key = getKeyPrefix(userId) + id;
  return isDraftEmpty(draft)
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, JSON.stringify(draft));
}

export async function countAdditionDrafts(accountId: string): Promise<number> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(getKeyPrefix(accountId))).length;
}
