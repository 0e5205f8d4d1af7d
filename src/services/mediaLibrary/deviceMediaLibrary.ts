import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { getExistingFile, runFileOperation } from '../fileStorage/deviceFiles';
import type { MediaLibrary } from './MediaLibrary';

const IS_WRITE_ONLY = true;

export const deviceMediaLibrary: MediaLibrary = {
  requestPermission: async () => (await requestPermissionsAsync(IS_WRITE_ONLY, [])).granted,
  async saveFile(path) {
    await runFileOperation(`save ${path} to the media library`, () =>
      Asset.create(getExistingFile(path).uri),
    );
  },
};
