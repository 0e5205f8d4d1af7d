import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { setFontScale } from './setFontScale';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-localization', () => {
  const getLocales = () => [{ languageCode: 'en' }];
  return { getLocales, useLocales: getLocales };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: () => randomUUID(),
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest('hex'),
  };
});

// The real module extends a native class on import, which jest-expo does not provide.
jest.mock('expo-video', () => ({}));

// It logs a deprecation warning of Reanimated's on each render, and animates every frame.
jest.mock('react-native-circular-progress-indicator', () => ({ CircularProgressBase: () => null }));

// axios reads this global on import, and Node's own would turn the phone's file part into text.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

beforeEach(() => AsyncStorage.clear());

// Timers run only when a test advances them, as `waitFor` does, so machine load fails no test.
beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-10T09:00:00Z') }));

// React Native's preset sets a scale of 2.
beforeEach(() => setFontScale(1));
