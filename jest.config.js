const ESM_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

const sharedProjectConfig = {
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(server|\\.cache|dist|dev/dist)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGE_PREFIXES.join('|')}))`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
};

/** @type {import('jest').Config} */
module.exports = {
  // The first test of a file also pays for transforming React Native's lazily loaded modules.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedProjectConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    },
    {
      ...sharedProjectConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/src/services/**/*.test.{ts,tsx}'],
    },
  ],
};
