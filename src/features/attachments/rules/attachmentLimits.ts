import { zAttachmentUpload } from '@/src/api/generated/schemas/zod.gen';
import { normalizeSingleLineText } from '@/src/utils/text';

export const MAX_ATTACHMENT_BYTES = zAttachmentUpload.shape.file.maxLength ?? Infinity;

const MAX_FILE_NAME_LENGTH = zAttachmentUpload.shape.fileName.maxLength ?? Infinity;
const EXTENSION_PATTERN = /\.[a-z0-9]{1,8}$/i;

export function removeExtension(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '');
}

/** Returns a name that the API accepts. A name over the limit keeps its extension. */
export function normalizeAttachmentName(fileName: string): string {
  // iOS gives names in NFD, where й is two code points.
  const name = normalizeSingleLineText(fileName.normalize('NFC')) || 'file';
  const baseName = removeExtension(name);
  const extension = name.slice(baseName.length);
  return [...baseName].slice(0, MAX_FILE_NAME_LENGTH - extension.length).join('') + extension;
}
