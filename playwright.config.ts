import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/environment/findChromium';
import type { TestOptions } from './e2e/support/fixtures';

const SCENE_FILES = '**/*.scenes.ts';

// A full Chromium preloads its address bar for each test, which costs almost a second of CPU time.
// This list replaces Playwright's own, so it repeats the entries that matter.
const DISABLED_CHROMIUM_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'InitialWebUI',
  'WebUIReloadButton',
  'PreloadTopChromeWebUI',
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
  'HttpsUpgrades',
  'DestroyProfileOnBrowserClose',
  'NetworkTimeServiceQuerying',
  'PreconnectToSearch',
];

export default defineConfig<TestOptions>({
  testDir: 'e2e',
  globalSetup: './e2e/environment/globalSetup.ts',
  fullyParallel: true,
  retries: 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: [`--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`],
    },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'Europe/Moscow',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testMatch: '**/*.spec.ts' },
    // Russian has the longer words, so it overflows first.
    { name: 'accessibility', testMatch: SCENE_FILES, use: { language: 'ru' } },
    ...(['ru', 'en'] as const).map((language) => ({
      name: `screenshots-${language}`,
      testMatch: SCENE_FILES,
      use: { language, deviceScaleFactor: 2 },
    })),
  ],
});
