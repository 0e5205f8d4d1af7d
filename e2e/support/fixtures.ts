import { test as baseTest, expect } from '@playwright/test';

import type { Language } from '@/src/api/generated/sdk';

import { getRunEnvironment } from '../environment/runEnvironment';
import type { AppContext } from './AppContext';
import { AppDriver } from './AppDriver';
import { AppealDriver } from './AppealDriver';
import { FakeDevice } from './FakeDevice';
import { QuizDriver } from './QuizDriver';
import { createTranslate } from './translate';

export interface TestOptions {
  /** The browser's language, which the app and the back office follow. */
  language: Language;
}

export interface TestFixtures extends Omit<AppContext, 'page'> {
  serverUrl: string;
}

interface FeatureDrivers {
  appeals: AppealDriver;
  quiz: QuizDriver;
}

export const test = baseTest.extend<TestOptions & TestFixtures & FeatureDrivers>({
  language: ['en', { option: true }],
  locale: ({ language }, provide) => provide(language),
  baseURL: ({}, provide) => provide(getRunEnvironment().appUrl),
  serverUrl: ({}, provide) => provide(getRunEnvironment().serverUrl),
  t: ({ language }, provide) => provide(createTranslate(language)),

  device: async ({ page, baseURL }, provide) => {
    const device = new FakeDevice(page);
    await device.configure({ apiUrl: baseURL });
    await provide(device);
  },

  // Depends on `device`, which must be configured before the first load.
  app: async ({ page, t, device: _device }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(new AppDriver(page, t));
    expect(uncaughtErrors, 'the app throws no uncaught error').toEqual([]);
  },

  appeals: ({ page, app, device, t }, provide) =>
    provide(new AppealDriver({ page, app, device, t })),
  quiz: ({ page, app, device, t }, provide) => provide(new QuizDriver({ page, app, device, t })),
});
