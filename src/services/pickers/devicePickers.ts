import dayjs from 'dayjs';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { deleteIfPresent } from '../fileStorage/deviceFiles';
import { hasErrorCode } from '../hasErrorCode';
import { encodePhoto } from './encodePhoto';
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

/** A `uri` outside the app's cache is the user's own file, and is left alone. */
function releaseFiles(files: readonly { uri: string }[]): void {
  for (const { uri } of files) {
    if (uri.startsWith(Paths.cache.uri)) {
      deleteIfPresent(new File(uri));
    }
  }
}

async function encodePhotos(result: ImagePickerResult, fileName?: string): Promise<PickResult> {
  if (result.canceled) {
    return { status: 'cancelled' };
  }
  const files: PickedFile[] = [];
  try {
    // One at a time: a decoded 48-megapixel photo takes about 200 MB.
    for (const asset of result.assets) {
      files.push(await encodePhoto(asset, fileName));
    }
    return { status: 'picked', files };
  } catch (error) {
    releaseFiles(files);
    throw error;
  } finally {
    releaseFiles(result.assets);
  }
}

export const devicePickers: Pickers = {
  releaseFiles,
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
    try {
      const result = await launchCameraAsync({ mediaTypes: ['images'] });
      // Android names a new photo with a UUID, and iOS gives it no name.
      return await encodePhotos(result, dayjs().format('[photo]-YYYY-MM-DD-HHmmss'));
    } catch (error) {
      // Before Android 10, the camera also asks for the storage permission.
      if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) {
        return { status: 'denied' };
      }
      throw error;
    }
  },
};
