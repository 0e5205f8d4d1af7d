import fc from 'fast-check';

import { hasWrongCheckDigit } from './taxId';

test.each(['0200000008', '1111111117', '111111111130'])(
  'hasWrongCheckDigit is false for %s',
  (taxId) => {
    expect(hasWrongCheckDigit(taxId)).toBe(false);
  },
);

test.each(['0200 000 001', '111111111131', '111111111140'])(
  'hasWrongCheckDigit is true for %s',
  (taxId) => {
    expect(hasWrongCheckDigit(taxId)).toBe(true);
  },
);

test('hasWrongCheckDigit is false for an unfinished tax ID', () => {
  expect(hasWrongCheckDigit('02000')).toBe(false);
});

test('any nine digits have exactly one right check digit', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{9}$/), (digits) => {
      expect([...'0123456789'].filter((digit) => !hasWrongCheckDigit(digits + digit))).toHaveLength(
        1,
      );
    }),
    { seed: 1 },
  );
});
