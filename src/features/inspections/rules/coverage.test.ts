import { getEmptyReason, listOfferedYears } from './coverage';

const coverage = { years: [2026, 2025], planYears: [2026], regions: [] };

test('listOfferedYears adds an old loaded year to the five recent ones', () => {
  expect(listOfferedYears([2026, 2019], 'register', 2027)).toEqual([
    2027, 2026, 2025, 2024, 2023, 2019,
  ]);
});

test('listOfferedYears offers next year for the plan', () => {
  expect(listOfferedYears([], 'plan', 2027)[0]).toBe(2028);
});

test.each([
  ['register', 'заря', 2025, 'noMatches'],
  ['register', 'заря', 2024, 'yearNotLoaded'],
  ['plan', 'заря', 2025, 'planNotLoaded'],
  ['register', 'ИНН 0000 000 01', undefined, 'incompleteNumber'],
  ['register', 'ИНН 0000 000 018', undefined, 'noNumberMatches'],
] as const)(
  'getEmptyReason in the %s for "%s" and year %s is %s',
  (scope, query, year, expected) => {
    expect(getEmptyReason({ scope, query, filters: { year } }, coverage)).toBe(expected);
  },
);

test('getEmptyReason reports a register that was never imported', () => {
  const emptyCoverage = { years: [], planYears: [], regions: [] };

  expect(getEmptyReason({ scope: 'register', query: 'заря', filters: {} }, emptyCoverage)).toBe(
    'registerNotLoaded',
  );
});
