import { expect, test } from './support';
import { listAxeViolations, listHorizontalOverflows, WCAG_22_AA_RULES } from './support/pageChecks';

test('the axe check reports text with too little contrast on a screen', async ({ page, app }) => {
  await app.open('/settings');

  await app.getHeading('Theme').evaluate((heading) => (heading.style.color = 'silver'));

  expect(await listAxeViolations(page, WCAG_22_AA_RULES)).toEqual([
    expect.stringMatching(/^color-contrast/),
  ]);
});

test('the overflow check reports text that a screen cuts off', async ({ page, app }) => {
  await app.open('/settings');

  await app.getHeading('Theme').evaluate((heading) => (heading.style.minWidth = '500px'));

  expect(await listHorizontalOverflows(page)).toEqual(['Theme']);
});
