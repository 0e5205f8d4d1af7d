import type { ExpoConfig } from 'expo/config';

import { nativeStrings } from './nativeStrings';

const purposes = nativeStrings.en.ios;

/** Expo's template and the installed modules declare these; the app uses none of them. */
export const blockedAndroidPermissions = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

/** `false` removes a permission that the plugin would add by default. */
export const permissionPlugins: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-image-picker',
    {
      cameraPermission: purposes.NSCameraUsageDescription,
      // Never requested, but the App Store refuses a binary that links PhotoKit without it.
      photosPermission: purposes.NSPhotoLibraryUsageDescription,
      microphonePermission: false,
    },
  ],
  [
    'expo-media-library',
    {
      photosPermission: purposes.NSPhotoLibraryUsageDescription,
      savePhotosPermission: purposes.NSPhotoLibraryAddUsageDescription,
      granularPermissions: [],
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: purposes.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
];
