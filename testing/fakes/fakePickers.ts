import type { PickedFile, Pickers, PickResult } from '@/src/services';

import type { DeviceState } from './DeviceState';
import type { FakeSourceFiles } from './FakeSourceFiles';

interface SelectedFile {
  fileName: string;
  mimeType: string;
  content?: string;
  /** Overrides the size of `content`, to test a limit with no large buffer. */
  sizeBytes?: number;
}

export interface FakePickers extends Pickers {
  /** Sets what the user selects in the next picker. With no selection, they cancel it. */
  setNextSelection(files: SelectedFile[]): PickedFile[];
}

export function createFakePickers(device: DeviceState, sourceFiles: FakeSourceFiles): FakePickers {
  let selection: PickedFile[] = [];
  let fileCount = 0;

  function takeSelection(maxCount: number): PickResult {
    const files = selection.slice(0, maxCount);
    selection = [];
    return files.length > 0 ? { status: 'picked', files } : { status: 'cancelled' };
  }

  return {
    setNextSelection(files) {
      selection = files.map(({ fileName, mimeType, content = fileName, sizeBytes }) => {
        fileCount += 1;
        const uri = `file:///picker/${fileCount}`;
        const bytes = new TextEncoder().encode(content);
        sourceFiles.setContent(uri, bytes);
        return { uri, fileName, mimeType, sizeBytes: sizeBytes ?? bytes.length };
      });
      return selection;
    },
    releaseFiles: (files) => files.forEach(({ uri }) => sourceFiles.deleteContent(uri)),
    pickFiles: async () => takeSelection(Infinity),
    pickPhotos: async (maxCount) => takeSelection(maxCount),
    takePhoto: async () =>
      device.requestPermission('cameraPermission') ? takeSelection(1) : { status: 'denied' },
  };
}
