import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Returns one line for each element that violates WCAG 2.2 AA. */
export async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page, which only cross-origin frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .withTags(WCAG_22_AA_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)}\n${failureSummary}`),
  );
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
      const hasText = [...element.childNodes].some(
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

    return [...document.body.querySelectorAll('*')]
      .filter(
        (element) =>
          crossesViewport(element) &&
          isContent(element) &&
          !isInHorizontalScroller(element.parentElement),
      )
      .map((element) => element.textContent?.slice(0, 100) || element.outerHTML.slice(0, 200));
  });
}
