import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import {
  getPhotoFileName,
  limitPhotoSize,
  PHOTO_JPEG_QUALITY,
  PHOTO_MIME_TYPE,
} from './photoFormat';
import type { PickedFile } from './Pickers';

const PNG_MIME_TYPE = 'image/png';
/** Android's JPEG encoder turns transparent pixels black, and the library cannot fill them. */
const ALPHA_MIME_TYPES = [PNG_MIME_TYPE, 'image/webp', 'image/gif'];
/** Drawings and text compress below this. A larger PNG is photographic, and too slow to upload. */
const MAX_PNG_BYTES = 2 * 1024 * 1024;

/** Resolves to null if the PNG exceeds `MAX_PNG_BYTES`. */
async function savePng(
  image: ImageRef,
  sourceFileName?: string | null,
): Promise<PickedFile | null> {
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  const file = new File(uri);
  if (file.size > MAX_PNG_BYTES) {
    file.delete();
    return null;
  }
  const fileName = getPhotoFileName(sourceFileName, 'png');
  return { uri, fileName, mimeType: PNG_MIME_TYPE, sizeBytes: file.size };
}

async function saveJpeg(image: ImageRef, sourceFileName?: string | null): Promise<PickedFile> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  const fileName = getPhotoFileName(sourceFileName, 'jpg');
  return { uri, fileName, mimeType: PHOTO_MIME_TYPE, sizeBytes: new File(uri).size };
}

/** Re-encodes every photo: a `.jpeg` may hold HEIC, and only re-encoding drops the location. */
export async function encodePhoto(
  asset: ImagePickerAsset,
  fileName = asset.fileName,
): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(asset.uri);
  let resized: ImageRef | undefined;
  try {
    // The picker's width and height may be 0 or precede rotation; the decoded image is upright.
    const original = await context.renderAsync();
    const size = limitPhotoSize(original);
    original.release();
    resized = await context.resize(size).renderAsync();
    const mayHaveAlpha = ALPHA_MIME_TYPES.includes(asset.mimeType ?? '');
    const pngFile = mayHaveAlpha ? await savePng(resized, fileName) : null;
    return pngFile ?? (await saveJpeg(resized, fileName));
  } finally {
    resized?.release();
    context.release();
  }
}
