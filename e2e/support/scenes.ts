import { expect, type Page } from '@playwright/test';

import { test, type TestFixtures, type TestOptions } from './fixtures';
import { listAxeViolations, listHorizontalOverflows } from './pageChecks';

/** Brings `page` to one state of one screen, and waits until that state shows. */
type Scene = (context: TestFixtures & TestOptions & { page: Page }) => Promise<void>;

interface Variant {
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
}

const SMALL_PHONE = { width: 320, height: 640 };
const REGULAR_PHONE = { width: 390, height: 844 };

// Contrast depends on the theme alone and layout on the width alone, so two variants cover all four.
const CHECKED_VARIANTS: Variant[] = [
  { colorScheme: 'light', ...REGULAR_PHONE },
  { colorScheme: 'dark', ...SMALL_PHONE },
];

const ALL_VARIANTS: Variant[] = [
  ...CHECKED_VARIANTS,
  { colorScheme: 'light', ...SMALL_PHONE },
  { colorScheme: 'dark', ...REGULAR_PHONE },
];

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

async function checkAccessibility(page: Page): Promise<void> {
  for (const variant of CHECKED_VARIANTS) {
    await applyVariant(page, variant);
    const label = `${variant.colorScheme}, ${variant.width} wide`;
    expect.soft(await listAxeViolations(page), `axe violations: ${label}`).toEqual([]);
    expect.soft(await listHorizontalOverflows(page), `overflows: ${label}`).toEqual([]);
  }
}

async function takeScreenshots(page: Page, pathPrefix: string): Promise<void> {
  const pathFilter = new RegExp(process.env.SCREENSHOT_FILTER ?? '');
  for (const variant of ALL_VARIANTS) {
    const path = `${pathPrefix}.${variant.colorScheme}.${variant.width}.png`;
    if (pathFilter.test(path)) {
      await applyVariant(page, variant);
      await page.screenshot({ path, animations: 'disabled' });
    }
  }
}

/** Declares a test per scene. The Playwright project decides whether it checks or captures. */
export function defineScenes(feature: string, scenes: Record<string, Scene>): void {
  for (const [name, showScene] of Object.entries(scenes)) {
    test(`${feature}/${name}`, async ({ page, app, device, t, language, serverUrl }, {
      project,
    }) => {
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await showScene({ page, app, device, t, language, serverUrl });
      if (project.name === 'accessibility') {
        await checkAccessibility(page);
      } else {
        await takeScreenshots(page, `screenshots/${feature}/${name}.${language}`);
      }
    });
  }
}
