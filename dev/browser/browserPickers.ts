import type { PickedFile, Pickers, PickResult } from '@/src/services';
import {
  getPhotoFileName,
  limitPhotoSize,
  PHOTO_JPEG_QUALITY,
  PHOTO_MIME_TYPE,
} from '@/src/services/pickers/photoFormat';
import type { DeviceState } from '@/testing/fakes/DeviceState';

function chooseFiles(accept: string, isMultiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept, multiple: isMultiple, hidden: true });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    document.body.append(input);
    input.click();
  });
}

/** Decoding turns the photo upright, and the canvas keeps none of its metadata. */
async function encodePhoto(file: File): Promise<File> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = limitPhotoSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (context) {
    // JPEG would turn transparent pixels black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.drawImage(bitmap, 0, 0, width, height);
  }
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: PHOTO_MIME_TYPE, quality: PHOTO_JPEG_QUALITY });
  return new File([blob], getPhotoFileName(file.name, 'jpg'), { type: PHOTO_MIME_TYPE });
}

function toPickedFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    fileName: file.name,
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

function toPickResult(files: File[]): PickResult {
  return files.length > 0
    ? { status: 'picked', files: files.map(toPickedFile) }
    : { status: 'cancelled' };
}

async function pickPhotos(maxCount: number): Promise<PickResult> {
  const files = await chooseFiles('image/*', maxCount > 1);
  return toPickResult(await Promise.all(files.map(encodePhoto)));
}

export function createBrowserPickers(device: DeviceState): Pickers {
  return {
    pickPhotos,
    releaseFiles: (files) => files.forEach(({ uri }) => URL.revokeObjectURL(uri)),
    pickFiles: async (mimeTypes) => toPickResult(await chooseFiles(mimeTypes.join(','), true)),
    takePhoto: async () =>
      device.requestPermission('cameraPermission') ? pickPhotos(1) : { status: 'denied' },
  };
}
