import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import type { AxeResults, RunOnly, RunOptions } from 'axe-core';

declare const axe: { run: (options: RunOptions) => Promise<AxeResults> };

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

export const WCAG_22_AA_RULES: RunOnly = {
  type: 'tag',
  values: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
};

/** Those WCAG rules whose result depends on the theme or the width. */
export const APPEARANCE_RULES: RunOnly = {
  type: 'rule',
  values: ['color-contrast', 'link-in-text-block', 'scrollable-region-focusable', 'target-size'],
};

/** Returns one entry for each element that violates one of `rules`. */
export async function listAxeViolations(page: Page, rules: RunOnly): Promise<string[]> {
  if (await page.evaluate(() => typeof axe === 'undefined')) {
    // The back office's content security policy would block a script tag.
    await page.evaluate(AXE_SOURCE);
  }
  return page.evaluate(async (runOnly) => {
    const { violations } = await axe.run({
      runOnly,
      resultTypes: ['violations'],
      iframes: false,
      selectors: false,
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)}\n${failureSummary}`),
    );
  }, rules);
}

/** Returns the texts and controls that cross a side of the viewport and cannot be scrolled to. */
export function listHorizontalOverflows(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const viewportWidth = document.documentElement.clientWidth;

    function isInHorizontalScroller(element: Element | null): boolean {
      if (!element || element === document.body) {
        return false;
      }
      const isScroller = ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
      return isScroller || isInHorizontalScroller(element.parentElement);
    }

    function isContent(element: Element): boolean {
      const hasText = Array.from(element.childNodes).some(
        (node) => node instanceof Text && node.data.trim(),
      );
      const isControl = element.matches('a, button, input, select, textarea, [role="button"]');
      return (
        (hasText || isControl) &&
        element.checkVisibility() &&
        !element.closest('[aria-hidden="true"]')
      );
    }

    function crossesViewport(element: Element): boolean {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 && right > 0) || right > viewportWidth + 1;
    }

    return Array.from(document.body.querySelectorAll('*'))
      .filter(
        (element) =>
          crossesViewport(element) &&
          isContent(element) &&
          !isInHorizontalScroller(element.parentElement),
      )
      .map((element) => element.textContent?.slice(0, 100) || element.outerHTML.slice(0, 200));
  });
}
