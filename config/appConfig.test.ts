import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { dependencies } from '../package.json';
import { palettes } from '../src/constants/theme';
import { nativeStrings } from './nativeStrings';

function runExpoConfig(variables: Record<string, string> = {}) {
  return spawnSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: 'https://otklik.example',
      GOOGLE_MAPS_API_KEY: '',
      ...variables,
    },
  });
}

function introspectConfig(variables?: Record<string, string>) {
  const config = JSON.parse(runExpoConfig(variables).stdout);
  const { ios, android } = config._internal.modResults;
  const infoPlist: InfoPlist = ios.infoPlist;
  const { manifest }: AndroidConfig.Manifest.AndroidManifest = android.manifest;
  return { config, infoPlist, manifest, android };
}

function listPurposeKeys(strings: object) {
  return Object.keys(strings)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

/** Gradle merges these into the app's manifest, and introspection does not show them. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map((match) => String(match[1]));
}

function readPngSize(path: string) {
  const bytes = readFileSync(path);
  return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) };
}

const { config, infoPlist, manifest, android } = introspectConfig();

test('Android gets only the permissions that the app uses', () => {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    if (attributes['tools:node'] === 'remove') {
      permissions.delete(attributes['android:name']);
    } else {
      permissions.add(attributes['android:name']);
    }
  }

  expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS declares only the permissions that the app uses', () => {
  expect(listPurposeKeys(infoPlist)).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(['ru', 'en'])('each iOS permission has a purpose string in %s', (language) => {
  expect(listPurposeKeys(config.locales[language].ios)).toEqual(listPurposeKeys(infoPlist));
});

test("no plugin's default text replaces a purpose string", () => {
  expect(infoPlist).toMatchObject(nativeStrings.en.ios);
});

test('iOS has no background mode for location or audio', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
});

test('iOS refuses plain HTTP to the internet', () => {
  expect(infoPlist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
});

test('Android does not back up app data', () => {
  expect(manifest.application?.[0]?.$['android:allowBackup']).toBe('false');
});

test('iOS may query its map apps', () => {
  expect(infoPlist.LSApplicationQueriesSchemes).toEqual([
    'yandexmaps',
    'yandexnavi',
    'dgis',
    'comgooglemaps',
    'maps',
    'om',
  ]);
});

test('Android may query its map apps', () => {
  const intents = manifest.queries.flatMap((query) => query.intent ?? []);

  expect(intents.map((intent) => intent.data?.[0]?.$['android:scheme'])).toEqual(
    expect.arrayContaining(['yandexmaps', 'yandexnavi', 'dgis', 'om', 'geo']),
  );
});

test('iOS opens otklik: links', () => {
  expect(infoPlist.CFBundleURLTypes?.[0]?.CFBundleURLSchemes).toContain('otklik');
});

test('Android opens otklik: links', () => {
  const filters = manifest.application?.[0]?.activity?.[0]?.['intent-filter'] ?? [];

  expect(filters.map((filter) => filter.data?.[0]?.$['android:scheme'])).toContain('otklik');
});

test.each([
  ['light', android.colors, palettes.light.brandStart],
  ['dark', android.colorsNight, palettes.dark.background],
])('the splash screen has a background for the %s theme', (_theme, colors, expectedColor) => {
  expect(colors.resources.color).toContainEqual({
    $: { name: 'splashscreen_background' },
    _: expectedColor,
  });
});

test('both platforms have the same identifier and build number', () => {
  expect(config.ios).toMatchObject({
    bundleIdentifier: config.android.package,
    buildNumber: String(config.android.versionCode),
  });
});

test.each([
  ['icon', config.icon],
  ['adaptive icon', config.android.adaptiveIcon.foregroundImage],
  ['monochrome icon', config.android.adaptiveIcon.monochromeImage],
])('the %s is 1,024 pixels square', (_name, path) => {
  expect(readPngSize(path)).toEqual({ width: 1024, height: 1024 });
});

test("Android's back gesture reaches React Navigation, which has no predictive back", () => {
  expect(manifest.application?.[0]?.$['android:enableOnBackInvokedCallback']).toBe('false');
});

test('a build with no Google Maps key turns the map off', () => {
  expect(config.extra.hasGoogleMapsKey).toBe(false);
});

test('a Google Maps key reaches both platforms and turns the map on', () => {
  const build = introspectConfig({ GOOGLE_MAPS_API_KEY: 'test-key' });

  expect(build.config.extra.hasGoogleMapsKey).toBe(true);
  expect(build.infoPlist.GMSApiKey).toBe('test-key');
  expect(build.manifest.application?.[0]?.['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'test-key' },
  });
});

test.each(['', 'http://otklik.example'])(
  'a production build with the API address %j fails and names the setting',
  (apiUrl) => {
    const { status, stderr } = runExpoConfig({ EXPO_PUBLIC_API_URL: apiUrl });

    expect(status).toBe(1);
    expect(stderr).toContain('needs EXPO_PUBLIC_API_URL to be the HTTPS origin');
  },
);
