import { randomUUID } from 'expo-crypto';

import { parseFilePath } from '@/src/services';
import type { FilePath, FileStorage } from '@/src/services';

import type { LocalAttachment } from './localAttachment';

/** Copies `attachments` into `directoryPath` under new ids. Skips one whose file is missing. */
export async function copyAttachments(
  attachments: readonly LocalAttachment[],
  { fileStorage, directoryPath }: { fileStorage: FileStorage; directoryPath: FilePath },
): Promise<LocalAttachment[]> {
  const copies: LocalAttachment[] = [];
  for (const attachment of attachments) {
    if (!(await fileStorage.getFileInfo(attachment.path))) {
      continue;
    }
    const id = randomUUID();
    const storedName = parseFilePath(attachment.path).segments.at(-1);
    const path: FilePath = `${directoryPath}/${id}/${storedName}`;
    await fileStorage.copyFile(attachment.path, path);
    copies.push({ ...attachment, id, path });
  }
  return copies;
}
