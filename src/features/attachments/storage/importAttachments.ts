import { randomUUID } from 'expo-crypto';

import { FileStorageError } from '@/src/services';
import type { FilePath, FileStorage, PickedFile } from '@/src/services';

import { MAX_ATTACHMENT_BYTES, normalizeAttachmentName } from '../rules/attachmentLimits';
import { detectAttachmentType } from '../rules/attachmentType';
import { getAttachmentPath } from './attachmentPath';
import type { LocalAttachment } from './localAttachment';

type RejectionReason = 'tooMany' | 'tooLarge' | 'unsupportedType' | 'diskFull' | 'unreadable';

export interface AttachmentRejection {
  reason: RejectionReason;
  fileName: string;
  sizeBytes: number;
}

interface ImportOptions {
  fileStorage: FileStorage;
  /** Each file gets its own subdirectory, so two files can have the same name. */
  directoryPath: FilePath;
  maxCount: number;
}

interface ImportResult {
  attachments: LocalAttachment[];
  rejections: AttachmentRejection[];
}

async function importAttachment(
  file: PickedFile,
  { fileStorage, directoryPath }: ImportOptions,
): Promise<LocalAttachment | RejectionReason> {
  if (file.sizeBytes > MAX_ATTACHMENT_BYTES) {
    return 'tooLarge';
  }

  const id = randomUUID();
  const temporaryPath: FilePath = `${directoryPath}/${id}.tmp`;
  try {
    await fileStorage.importFile(file.uri, temporaryPath);
    const type = detectAttachmentType(await fileStorage.readBytes(temporaryPath));
    if (!type) {
      return 'unsupportedType';
    }

    const fileName = normalizeAttachmentName(file.fileName);
    const path = getAttachmentPath(directoryPath, { id, fileName, mime: type.mime });
    const { sizeBytes } = await fileStorage.copyFile(temporaryPath, path);
    return { id, fileName, mime: type.mime, sizeBytes, path };
  } finally {
    await fileStorage.deletePath(temporaryPath);
  }
}

function getRejectionReason(error: unknown): RejectionReason {
  return error instanceof FileStorageError && error.code === 'diskFull' ? 'diskFull' : 'unreadable';
}

/** Copies the files that the server will accept, and gives the reason for each of the others. */
export async function importAttachments(
  files: readonly PickedFile[],
  options: ImportOptions,
): Promise<ImportResult> {
  const attachments: LocalAttachment[] = [];
  const rejections: AttachmentRejection[] = [];
  for (const file of files) {
    const result =
      attachments.length < options.maxCount
        ? await importAttachment(file, options).catch(getRejectionReason)
        : 'tooMany';
    if (typeof result === 'string') {
      rejections.push({ reason: result, fileName: file.fileName, sizeBytes: file.sizeBytes });
    } else {
      attachments.push(result);
    }
  }
  return { attachments, rejections };
}
