import { z } from 'zod';

import { zDocument, zNewsItem } from '@/src/api/generated/schemas/zod.gen';
import type { FilePath, FileStorage } from '@/src/services';
import { parseJson } from '@/src/storage/parseJson';
import { createTaskQueue } from '@/src/utils/taskQueue';

// Files, not AsyncStorage: on Android, saved articles would use up the quota that drafts need.
const RECORDS_DIRECTORY = 'durable/favorites/records';

const recordSchema = z.object({
  item: z.union([zNewsItem, zDocument]),
  /** When the item was starred. */
  savedAtMs: z.number(),
  /** When `item` came from the server. */
  fetchedAtMs: z.number(),
});

export type FavoriteRecord = z.infer<typeof recordSchema>;

const enqueueWrite = createTaskQueue();

function getRecordPath(itemId: string): FilePath {
  return `${RECORDS_DIRECTORY}/${itemId}.json`;
}

async function readRecord(
  fileStorage: FileStorage,
  path: FilePath,
): Promise<FavoriteRecord | null> {
  return parseJson(await fileStorage.readText(path), recordSchema);
}

/** Lists the records, the last starred first. */
export async function listRecords(fileStorage: FileStorage): Promise<FavoriteRecord[]> {
  const files = await fileStorage.listFiles(RECORDS_DIRECTORY);
  const records = await Promise.all(files.map(({ path }) => readRecord(fileStorage, path)));
  return records
    .filter((record) => record !== null)
    .sort((left, right) => right.savedAtMs - left.savedAtMs);
}

export async function hasRecord(fileStorage: FileStorage, itemId: string): Promise<boolean> {
  return (await fileStorage.getFileInfo(getRecordPath(itemId))) !== null;
}

export function writeRecord(fileStorage: FileStorage, record: FavoriteRecord): Promise<void> {
  const text = JSON.stringify(recordSchema.parse(record));
  return enqueueWrite(() => fileStorage.writeText(getRecordPath(record.item.id), text));
}

/** Stores a newer copy of a favorite's item. Does nothing if the favorite has been removed. */
export function updateRecord(
  fileStorage: FileStorage,
  item: FavoriteRecord['item'],
): Promise<void> {
  const path = getRecordPath(item.id);
  return enqueueWrite(async () => {
    const record = await readRecord(fileStorage, path);
    if (record) {
      await fileStorage.writeText(
        path,
        JSON.stringify({ ...record, item, fetchedAtMs: Date.now() }),
      );
    }
  });
}

/** Leaves the favorite's files to `deleteUnusedFiles`, so that Undo works offline. */
export function deleteRecord(fileStorage: FileStorage, itemId: string): Promise<void> {
  return enqueueWrite(() => fileStorage.deletePath(getRecordPath(itemId)));
}
