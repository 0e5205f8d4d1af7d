// Not UTC, so that code which takes local time for UTC fails its test.
process.env.TZ = 'Asia/Yekaterinburg';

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

/** The code that uses a native library directly, which is tested on both platforms. */
const DEVICE_CODE_DIRECTORIES = [
  'app',
  'src/components',
  'src/features/{attachments,news,quiz,settings,stories}',
  'src/services',
];

const FIRST_PARTY_SOURCE_PATTERN = '^(?!.*(/node_modules/|\\.test\\.)).*\\.tsx?$';

function createProject(platform, testDirectory) {
  // Tests run the code that ships, which React Compiler has memoized.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`${testDirectory}/**/*.test.{ts,tsx}`],
    transform: { [FIRST_PARTY_SOURCE_PATTERN]: ['babel-jest', { caller }] },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts', '<rootDir>/testing/failOnConsoleOutput.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/(server|\\.cache|dist|dev/dist)/'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGE_PREFIXES.join('|')}))`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // The first test of a file also pays for transforming React Native's lazily loaded modules.
  testTimeout: 300_000,
  projects: [
    createProject('ios', '<rootDir>'),
    createProject('android', `<rootDir>/{${DEVICE_CODE_DIRECTORIES.join(',')}}`),
  ],
};
