import type { Document } from '@/src/api/generated/sdk';
import { type FilePath, sanitizeFileName } from '@/src/services';

import { type ContentItem, isDocument } from './contentItem';

export const SAVED_FILES_DIRECTORY = 'durable/favorites/files';

interface ContentFile {
  /** A path on the server's origin. Its bytes never change: a replacement has another URL. */
  url: string;
  fileName: string;
}

function getRelativePath({ url, fileName }: ContentFile): string {
  return `${url.slice(url.lastIndexOf('/') + 1)}/${sanitizeFileName(fileName)}`;
}

/** Returns the path of a favorite's copy of `file`. */
export function getSavedPath(file: ContentFile): FilePath {
  return `${SAVED_FILES_DIRECTORY}/${getRelativePath(file)}`;
}

export function getCachePath(file: ContentFile): FilePath {
  return `cache/content/${getRelativePath(file)}`;
}

export function getImageFile(url: string): ContentFile {
  return { url, fileName: 'image.jpg' };
}

export function getDocumentFile({ fileUrl, fileName }: Document): ContentFile {
  return { url: fileUrl, fileName };
}

/** Lists the files that `item` needs offline. Of a video, that is only its thumbnail. */
export function listOfflineFiles(item: ContentItem): ContentFile[] {
  if (isDocument(item)) {
    return [getDocumentFile(item)];
  }
  const thumbnailUrls = item.media.map(({ thumbUrl }) => thumbUrl);
  const photoUrls = item.media.filter(({ kind }) => kind === 'photo').map(({ url }) => url);
  return [...thumbnailUrls, ...photoUrls].map(getImageFile);
}
