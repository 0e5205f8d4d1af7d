import { setStringAsync } from 'expo-clipboard';

import type { DocumentFile, FileStorage, Sharing } from '@/src/services';
import type { DeviceState } from '@/testing/fakes/DeviceState';
import { createFakeSharing } from '@/testing/fakes/fakeSystemServices';

import { readBlob } from './readBlob';

export async function saveToDownloads(fileStorage: FileStorage, file: DocumentFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await readBlob(fileStorage, file.path, file.mimeType));
  link.download = file.path.slice(file.path.lastIndexOf('/') + 1);
  link.click();
}

/** Adds the browser's own clipboard and downloads to the recording fake. */
export function createBrowserSharing(device: DeviceState, fileStorage: FileStorage): Sharing {
  const sharing = createFakeSharing(device, fileStorage);
  return {
    ...sharing,
    async copyText(text) {
      await sharing.copyText(text);
      await setStringAsync(text);
    },
    async exportFile(file) {
      await saveToDownloads(fileStorage, file);
      return sharing.exportFile(file);
    },
  };
}
