import { fontFamilies } from '../../src/constants/theme';
import { listViolations } from './bundleRules';

const VALID_BUNDLE = {
  sizeBytes: 7 * 1024 * 1024,
  sourcePaths: ['/index.tsx', '/node_modules/library/dev/index.js'],
  fontNames: [...Object.values(fontFamilies), 'MaterialIcons'],
};

test('a bundle of exactly 7 MB with only production modules passes', () => {
  expect(listViolations(VALID_BUNDLE)).toEqual([]);
});

test.each([
  ['development module /dev/apiUrl.ts', { sourcePaths: ['/index.tsx', '/dev/apiUrl.ts'] }],
  ['development module /testing/index.ts', { sourcePaths: ['/index.tsx', '/testing/index.ts'] }],
  ['no /index.tsx', { sourcePaths: ['index.tsx', 'dev/apiUrl.ts'] }],
  ['exceeds limit', { sizeBytes: VALID_BUNDLE.sizeBytes + 1 }],
  ['ships font Ionicons', { fontNames: [...VALID_BUNDLE.fontNames, 'Ionicons'] }],
  ['lacks font MaterialIcons', { fontNames: Object.values(fontFamilies) }],
])('listViolations reports "%s"', (expected, changes) => {
  expect(listViolations({ ...VALID_BUNDLE, ...changes })).toEqual([
    expect.stringContaining(expected),
  ]);
});
