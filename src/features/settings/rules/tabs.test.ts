import fc from 'fast-check';

import { SECTION_NAMES, type SectionName } from '@/src/types/sections';

import { addTab, moveTab, removeTab } from './tabs';

const FULL_BAR: SectionName[] = ['News', 'Appeals', 'Contacts', 'Register'];

test('addTab refuses a sixth tab, counting More', () => {
  expect(addTab(FULL_BAR, 'Quiz')).toEqual({ refusal: 'tooMany' });
});

test('removeTab refuses to leave two tabs, counting More', () => {
  expect(removeTab(['News', 'Appeals'], 'News')).toEqual({ refusal: 'tooFew' });
});

test('moveTab keeps the order when the first tab is moved up', () => {
  expect(moveTab(FULL_BAR, 0, -1)).toEqual({ tabs: FULL_BAR });
});

test('any sequence of edits leaves 2 to 4 distinct sections before More', () => {
  const names = fc.constantFrom(...SECTION_NAMES);
  const edits = fc.oneof(
    names.map((name) => (tabs: SectionName[]) => addTab(tabs, name)),
    names.map((name) => (tabs: SectionName[]) => removeTab(tabs, name)),
    fc
      .tuple(fc.nat(4), fc.integer({ min: -1, max: 5 }))
      .map((indexes) => (tabs: SectionName[]) => moveTab(tabs, ...indexes)),
  );

  fc.assert(
    fc.property(fc.array(edits, { minLength: 30 }), (sequence) => {
      let tabs = FULL_BAR;
      for (const applyEdit of sequence) {
        const result = applyEdit(tabs);
        tabs = 'tabs' in result ? result.tabs : tabs;
        expect([2, 3, 4]).toContain(tabs.length);
        expect(new Set(tabs).size).toBe(tabs.length);
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});
