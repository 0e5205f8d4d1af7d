import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { deletePickerCopy } from '../fileStorage/deviceFiles';
import {
  getPhotoFileName,
  limitPhotoSize,
  PHOTO_JPEG_QUALITY,
  PHOTO_MIME_TYPE,
} from './photoFormat';
import type { PickedFile, Pickers, PickResult } from './Pickers';

function describePickedFile(uri: string, fileName?: string, mimeType?: string): PickedFile {
  const file = new File(uri);
  return {
    uri,
    fileName: fileName || file.name,
    mimeType: mimeType || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

/** Re-encodes every photo: a `.jpeg` may hold HEIC, and only re-encoding drops the location. */
async function encodePhoto(asset: ImagePickerAsset): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(asset.uri);
  try {
    // The picker's width and height may be 0 or precede rotation; the decoded image is upright.
    const original = await context.renderAsync();
    const size = limitPhotoSize(original);
    original.release();
    const resized = await context.resize(size).renderAsync();
    const { uri } = await resized
      .saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY })
      .finally(() => resized.release());
    return describePickedFile(uri, getPhotoFileName(asset.fileName), PHOTO_MIME_TYPE);
  } finally {
    context.release();
    deletePickerCopy(asset.uri);
  }
}

async function encodePhotos(result: ImagePickerResult): Promise<PickResult> {
  if (result.canceled) {
    return { status: 'cancelled' };
  }
  const files: PickedFile[] = [];
  // One at a time: a decoded 48-megapixel photo takes about 200 MB.
  for (const asset of result.assets) {
    files.push(await encodePhoto(asset));
  }
  return { status: 'picked', files };
}

export const devicePickers: Pickers = {
  async pickFiles(mimeTypes) {
    const result = await getDocumentAsync({ type: [...mimeTypes], multiple: true });
    if (result.canceled) {
      return { status: 'cancelled' };
    }
    const files = result.assets.map(({ uri, name, mimeType }) =>
      describePickedFile(uri, name, mimeType),
    );
    return { status: 'picked', files };
  },
  // The system's photo picker needs no permission on either platform.
  async pickPhotos(maxCount) {
    return encodePhotos(
      await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      }),
    );
  },
  async takePhoto() {
    if (!(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    return encodePhotos(await launchCameraAsync({ mediaTypes: ['images'] }));
  },
};
