import fc from 'fast-check';

import { addRecentSearch } from './recentSearches';

test('addRecentSearch moves a repeated search to the front', () => {
  expect(addRecentSearch(['закат', 'заря'], 'Заря')).toEqual(['Заря', 'закат']);
});

test('addRecentSearch ignores an empty query', () => {
  expect(addRecentSearch(['заря'], '')).toEqual(['заря']);
});

test('addRecentSearch keeps the five latest distinct searches of any history', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...'абвгдежз')), (history) => {
      const expected = [...new Set([...history].reverse())].slice(0, 5);

      expect(history.reduce<string[]>(addRecentSearch, [])).toEqual(expected);
    }),
    { seed: 1 },
  );
});
