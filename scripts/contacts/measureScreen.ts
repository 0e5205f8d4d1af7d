import type { Browser, Page } from '@playwright/test';

import { getRunEnvironment } from '@/e2e/environment/runEnvironment';
import { FakeDevice } from '@/e2e/support/FakeDevice';
import type { Office } from '@/src/api/generated/sdk';

import { POSITION, QUERIES, RUN_COUNT, type Samples } from './measureRules';

/** How long frames are observed after an input. */
const OBSERVATION_MS = 400;

/** Milliseconds from an input event to the start of a frame. */
interface Latency {
  nextFrameMs: number;
  /** Undefined if the input left the first cards as they were. */
  newCardsMs: number | undefined;
}

async function measureInput(
  page: Page,
  eventType: string,
  sendInput: () => Promise<void>,
): Promise<Latency> {
  const probe = await page.evaluateHandle(
    ({ type, observationMs }) => ({
      latency: (async () => {
        // A method, because tsx wraps a named function in a helper that the page does not have.
        const list = {
          readCards() {
            const cards = Array.from(document.querySelectorAll('button:not([aria-label])'));
            return cards
              .slice(0, 5)
              .map((card) => card.textContent)
              .join();
          },
        };
        const previousCards = list.readCards();
        const { timeStamp } = await new Promise<Event>((resolve) =>
          addEventListener(type, resolve, { capture: true, once: true }),
        );
        const frameTimes: number[] = [];
        let hasChanged = false;
        // Frames are counted too, so that one long frame cannot end the observation.
        while (
          !hasChanged &&
          (performance.now() - timeStamp < observationMs || frameTimes.length < 20)
        ) {
          await new Promise(requestAnimationFrame);
          frameTimes.push(performance.now() - timeStamp);
          hasChanged = list.readCards() !== previousCards;
        }
        return {
          nextFrameMs: frameTimes[0]!,
          newCardsMs: hasChanged ? frameTimes.at(-1) : undefined,
        };
      })(),
    }),
    { type: eventType, observationMs: OBSERVATION_MS },
  );
  await sendInput();
  return probe.evaluate(({ latency }) => latency);
}

/** Types and taps on the Contacts screen, whose directory is `offices`. */
export async function measureScreen(browser: Browser, offices: Office[]): Promise<Samples> {
  const { appUrl } = getRunEnvironment();
  const page = await browser.newPage({ locale: 'en', viewport: { width: 390, height: 844 } });
  await new FakeDevice(page).configure({ apiUrl: appUrl, position: POSITION });
  await page.route('**/api/v1/offices', (route) => route.fulfill({ json: { items: offices } }));
  await page.goto(`${appUrl}/contacts`);
  const searchField = page.getByRole('searchbox');

  const keystrokes: Latency[] = [];
  for (const query of QUERIES) {
    await searchField.click();
    for (const character of query) {
      keystrokes.push(await measureInput(page, 'beforeinput', () => page.keyboard.type(character)));
    }
    await measureInput(page, 'beforeinput', () => searchField.clear());
  }
  const taps: Latency[] = [];
  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex += 1) {
    taps.push(
      await measureInput(page, 'click', () => page.getByRole('switch', { checked: false }).click()),
    );
    await measureInput(page, 'click', () => page.getByRole('switch', { checked: true }).click());
  }
  await page.close();

  return {
    'Keystroke to next frame': keystrokes.map(({ nextFrameMs }) => nextFrameMs),
    'Keystroke to new cards': keystrokes.flatMap(({ newCardsMs }) => newCardsMs ?? []),
    '"Near me" to new cards': taps.map(({ newCardsMs }) => newCardsMs ?? Infinity),
  };
}
