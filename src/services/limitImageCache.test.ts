import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { limitImageCache } from './limitImageCache';

test('limitImageCache calls the iOS-only method on iOS alone', () => {
  const configureCache = jest.spyOn(Image, 'configureCache').mockImplementation();

  limitImageCache();

  expect(configureCache).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
