import { expect, type Page, type ViewportSize } from '@playwright/test';
import type { RunOnly } from 'axe-core';

import { test, type TestFixtures, type TestOptions } from './fixtures';
import {
  APPEARANCE_RULES,
  listAxeViolations,
  listHorizontalOverflows,
  WCAG_22_AA_RULES,
} from './pageChecks';

/** Brings `page` to one state of one screen, and waits until that state shows. */
export type Scene = (context: TestFixtures & TestOptions & { page: Page }) => Promise<void>;

interface Variant extends ViewportSize {
  colorScheme: 'light' | 'dark';
}

const SMALL_PHONE = { width: 320, height: 640 };
const REGULAR_PHONE = { width: 390, height: 844 };
const DESKTOP = { width: 1280, height: 800 };

/** The theme follows the system by default, so a variant needs no reload. */
async function applyVariant(page: Page, { colorScheme, width, height }: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.evaluate(async () => {
    await document.fonts.ready;
    // One frame each for the media event, the render, `onLayout` and the render after it.
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

async function checkVariant(page: Page, variant: Variant, rules: RunOnly): Promise<void> {
  await applyVariant(page, variant);
  const label = `${variant.colorScheme}, ${variant.width} wide`;
  expect.soft(await listAxeViolations(page, rules), `axe violations: ${label}`).toEqual([]);
  expect.soft(await listHorizontalOverflows(page), `overflows: ${label}`).toEqual([]);
}

/** Contrast depends on the theme alone and layout on the width alone, so two variants cover four. */
async function checkAccessibility(page: Page, viewport: ViewportSize): Promise<void> {
  await checkVariant(page, { colorScheme: 'light', ...viewport }, WCAG_22_AA_RULES);
  await checkVariant(page, { colorScheme: 'dark', ...SMALL_PHONE }, APPEARANCE_RULES);
}

async function takeScreenshots(
  page: Page,
  viewport: ViewportSize,
  pathPrefix: string,
): Promise<void> {
  const pathFilter = new RegExp(process.env.SCREENSHOT_FILTER ?? '');
  for (const size of [viewport, SMALL_PHONE]) {
    for (const colorScheme of ['light', 'dark'] as const) {
      const path = `${pathPrefix}.${colorScheme}.${size.width}.png`;
      if (pathFilter.test(path)) {
        await applyVariant(page, { colorScheme, ...size });
        await page.screenshot({ path, animations: 'disabled', fullPage: viewport === DESKTOP });
      }
    }
  }
}

/** Declares a test per scene. The Playwright project decides whether it checks or captures. */
export function defineScenes(
  feature: string,
  scenes: Record<string, Scene>,
  viewport = REGULAR_PHONE,
): void {
  for (const [name, showScene] of Object.entries(scenes)) {
    test(`${feature}/${name}`, async ({ page, app, device, t, language, serverUrl }, testInfo) => {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await showScene({ page, app, device, t, language, serverUrl });
      if (testInfo.project.name === 'accessibility') {
        await checkAccessibility(page, viewport);
      } else {
        await takeScreenshots(page, viewport, `screenshots/${feature}/${name}.${language}`);
      }
    });
  }
}

/** The back office's scenes are shown whole, at a desktop's width and at 320. */
export function defineStaffScenes(feature: string, scenes: Record<string, Scene>): void {
  defineScenes(feature, scenes, DESKTOP);
}
