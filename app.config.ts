// Expo compiles only this file; the hook lets it import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { parseApiUrl } from './config/apiUrl';
import { nativeStrings } from './config/nativeStrings';
import { blockedAndroidPermissions, permissionPlugins } from './config/permissions';
import { withMapAppQueries } from './config/withMapAppQueries';
import { version } from './package.json';
import { palettes } from './src/constants/theme';
import { listMapAppSchemes } from './src/services/externalLinks/mapApps';

const APPLICATION_ID = 'org.otklik.app';
/** The stores need a higher number for each upload. */
const BUILD_NUMBER = 1;

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

export const appConfig: ExpoConfig = {
  name: 'Otklik',
  slug: 'otklik',
  scheme: 'otklik',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: palettes.light.accent,
  icon: './assets/icon.png',
  locales: nativeStrings,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      LSApplicationQueriesSchemes: listMapAppSchemes('ios'),
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocationDefaultAccuracyReduced: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // Drafts and their attachments must not reach a cloud backup.
    allowBackup: false,
    blockedPermissions: blockedAndroidPermissions,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.brandStart,
    },
  },
  plugins: [
    ...permissionPlugins,
    '@react-native-community/datetimepicker',
    'expo-background-task',
    ['expo-localization', { supportedLocales: Object.keys(nativeStrings) }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: palettes.light.accent },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        // The OS chooses by its own theme, because the app's setting has not been read yet.
        backgroundColor: palettes.light.brandStart,
        dark: { image: './assets/splash.png', backgroundColor: palettes.dark.background },
      },
    ],
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: googleMapsApiKey, androidGoogleMapsApiKey: googleMapsApiKey },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

export default function createAppConfig(): ExpoConfig {
  if (process.env.NODE_ENV === 'production') {
    parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  }
  return withMapAppQueries({ ...appConfig });
}
