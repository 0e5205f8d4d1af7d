import { randomUUID } from 'expo-crypto';

import { type ApiClient, resolveUrl } from '@/src/api';
import type { MediaItem } from '@/src/api/generated/sdk';
import { getImageFile, getSavedPath, type TransferOptions } from '@/src/features/content';
import type { FilePath, Services } from '@/src/services';

interface GalleryDependencies extends Pick<Services, 'fileStorage' | 'mediaLibrary'> {
  apiClient: ApiClient;
}

/** The gallery takes a file's type from its extension. */
function getExtension({ kind, mime }: MediaItem): string {
  if (kind === 'photo') {
    return 'jpg';
  }
  return mime === 'video/quicktime' ? 'mov' : 'mp4';
}

/** Downloads all of `mediaItems` before it saves any, so an interrupted download saves nothing. */
export async function saveToGallery(
  { apiClient, fileStorage, mediaLibrary }: GalleryDependencies,
  mediaItems: readonly MediaItem[],
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  const directoryPath: FilePath = `cache/gallery/${randomUUID()}`;
  const paths: FilePath[] = [];
  onProgress(0);
  try {
    for (const [index, media] of mediaItems.entries()) {
      const path: FilePath = `${directoryPath}/otklik-${media.id}.${getExtension(media)}`;
      const favoriteFile = await fileStorage.getFileInfo(getSavedPath(getImageFile(media.url)));
      if (favoriteFile) {
        await fileStorage.copyFile(favoriteFile.path, path);
      } else {
        await fileStorage.downloadFile({
          url: resolveUrl(apiClient, media.url),
          path,
          signal,
          onProgress: (fraction) => onProgress((index + fraction) / mediaItems.length),
        });
      }
      paths.push(path);
    }
    for (const path of paths) {
      await mediaLibrary.saveFile(path);
      // The gallery makes a copy, so this frees the space for the next one.
      await fileStorage.deletePath(path);
    }
  } finally {
    await fileStorage.deletePath(directoryPath);
  }
}
