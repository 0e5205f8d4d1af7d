import { zAttachmentUpload } from '@/src/api/generated/schemas/zod.gen';
import { splitFileName } from '@/src/utils/fileName';
import { normalizeSingleLineText } from '@/src/utils/text';

export const MAX_ATTACHMENT_BYTES = zAttachmentUpload.shape.file.maxLength ?? Infinity;

const MAX_FILE_NAME_LENGTH = zAttachmentUpload.shape.fileName.maxLength ?? Infinity;

/** Returns a name that the API accepts. A name over the limit keeps its extension. */
export function normalizeAttachmentName(fileName: string): string {
  // iOS gives names in NFD, where й is two code points.
  const name = normalizeSingleLineText(fileName.normalize('NFC')) || 'file';
  const { baseName, extension } = splitFileName(name);
  return [...baseName].slice(0, MAX_FILE_NAME_LENGTH - extension.length).join('') + extension;
}
