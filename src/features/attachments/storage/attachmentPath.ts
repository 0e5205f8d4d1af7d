import type { Attachment } from '@/src/api/generated/sdk';
import { type FilePath, sanitizeFileName } from '@/src/services';
import { splitFileName } from '@/src/utils/fileName';

import { getExtension } from '../rules/attachmentType';

/** Document viewers choose the format by the extension, so the path's agrees with `mime`. */
export function getAttachmentPath(
  directoryPath: FilePath,
  { id, fileName, mime }: Pick<Attachment, 'id' | 'fileName' | 'mime'>,
): FilePath {
  const { baseName } = splitFileName(fileName);
  const storedName = sanitizeFileName(`${baseName}.${getExtension(mime)}`);
  return `${directoryPath}/${id}/${storedName}`;
}
