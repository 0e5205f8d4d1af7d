import { z } from 'zod';

import { getAccountKeyPrefix } from '@/src/api';
import { readStoredValue, writeStoredValue } from '@/src/storage/keyValueStore';
import { createTaskQueue } from '@/src/utils/taskQueue';

/** Only the first page of notifications, 20 of them, is ever compared with the stored ids. */
const MAX_ID_COUNT = 100;

const enqueueWrite = createTaskQueue();

function getStorageKey(accountId: string): string {
  return `${getAccountKeyPrefix(accountId)}deliveredNotificationIds`;
}

export async function readDeliveredIds(accountId: string): Promise<string[]> {
  return (await readStoredValue(getStorageKey(accountId), z.array(z.string()))) ?? [];
}

export function addDeliveredIds(accountId: string, ids: string[]): Promise<void> {
  return enqueueWrite(async () => {
    const allIds = [...new Set([...ids, ...(await readDeliveredIds(accountId))])];
    await writeStoredValue(getStorageKey(accountId), allIds.slice(0, MAX_ID_COUNT));
  });
}
