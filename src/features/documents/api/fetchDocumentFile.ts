import { type ApiClient, pruneDownloadCache, resolveUrl } from '@/src/api';
import type { Document } from '@/src/api/generated/sdk';
import {
  getCachePath,
  getDocumentFile,
  getSavedPath,
  type TransferOptions,
} from '@/src/features/content';
import type { FilePath, FileStorage } from '@/src/services';

/** Returns the path of a favorite's or a cached copy of the file, or downloads it to the cache. */
export async function fetchDocumentFile(
  { apiClient, fileStorage }: { apiClient: ApiClient; fileStorage: FileStorage },
  document: Document,
  options: TransferOptions,
): Promise<FilePath> {
  const file = getDocumentFile(document);
  const path = getCachePath(file);
  const storedFile =
    (await fileStorage.getFileInfo(getSavedPath(file))) ?? (await fileStorage.getFileInfo(path));
  if (storedFile) {
    return storedFile.path;
  }
  options.onProgress(0);
  await fileStorage.downloadFile({ url: resolveUrl(apiClient, file.url), path, ...options });
  await pruneDownloadCache(fileStorage);
  return path;
}
