import { splitFileName } from '@/src/utils/fileName';

export const PHOTO_MIME_TYPE = 'image/jpeg';
export const PHOTO_JPEG_QUALITY = 0.8;

/** A photographed page stays legible at this size, and uploads over a weak network. */
const MAX_PHOTO_EDGE_PIXELS = 2400;

interface PhotoSize {
  width: number;
  height: number;
}

/** Scales a size down to the limit on the long edge, and never up. */
export function limitPhotoSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Returns the name of a photo that has been re-encoded. */
export function getPhotoFileName(
  sourceFileName: string | null | undefined,
  extension: 'jpg' | 'png',
): string {
  return `${splitFileName(sourceFileName ?? '').baseName || 'photo'}.${extension}`;
}
