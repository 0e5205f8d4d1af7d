import type { FilePath, FileStorage } from '@/src/services';

export async function readBlob(
  fileStorage: FileStorage,
  path: FilePath,
  mimeType?: string,
): Promise<Blob> {
  return new Blob([new Uint8Array(await fileStorage.readBytes(path))], { type: mimeType });
}
