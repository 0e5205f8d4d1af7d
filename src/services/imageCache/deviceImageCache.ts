import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import type { ImageCache } from './ImageCache';

const MAX_IMAGE_CACHE_BYTES = 250 * 1024 * 1024;

/** expo-image reports no size. These are the documented defaults of SDWebImage and Glide. */
const DIRECTORY_NAME =
  Platform.OS === 'ios' ? 'com.hackemist.SDImageCache' : 'image_manager_disk_cache';

export const deviceImageCache: ImageCache = {
  getSizeBytes: async () => {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    return directory.exists ? (directory.size ?? 0) : 0;
  },
  deleteImages: async () => {
    await Image.clearDiskCache();
  },
};

/** expo-image's disk cache is unbounded on iOS. Android has Glide's own bound, and no setting. */
export function limitImageCache(): void {
  if (Platform.OS === 'ios') {
    Image.configureCache({ maxDiskSize: MAX_IMAGE_CACHE_BYTES });
  }
}
