import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { deviceImageCache, limitImageCache } from './deviceImageCache';

test('limitImageCache calls the iOS-only method on iOS alone', () => {
  const configureCache = jest.spyOn(Image, 'configureCache').mockImplementation();

  limitImageCache();

  expect(configureCache).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('getSizeBytes is 0 before the first picture', async () => {
  expect(await deviceImageCache.getSizeBytes()).toBe(0);
});

test("getSizeBytes measures this platform's directory", async () => {
  const directoryName =
    Platform.OS === 'ios' ? 'com.hackemist.SDImageCache/default' : 'image_manager_disk_cache';
  const file = new File(Paths.cache, directoryName, 'cover');
  file.create({ intermediates: true });
  file.write('12345');

  const sizeBytes = await deviceImageCache.getSizeBytes();
  file.delete();

  expect(sizeBytes).toBe(5);
});
