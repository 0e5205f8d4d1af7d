import { Image } from 'expo-image';
import { Platform } from 'react-native';

const MAX_IMAGE_CACHE_BYTES = 250 * 1024 * 1024;

/** expo-image's disk cache is unbounded on iOS. Android has Glide's own bound, and no setting. */
export function limitImageCache(): void {
  if (Platform.OS === 'ios') {
    Image.configureCache({ maxDiskSize: MAX_IMAGE_CACHE_BYTES });
  }
}
