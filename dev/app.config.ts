import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { appConfig } from '../app.config';

const devConfig: ExpoConfig = {
  ...appConfig,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icon.png',
  android: { ...appConfig.android, adaptiveIcon: undefined },
  web: { output: 'single', lang: 'ru', favicon: '../assets/splash.png' },
};

export default devConfig;
