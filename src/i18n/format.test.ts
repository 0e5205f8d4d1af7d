import { formatByteSize, formatDate, formatDateTime } from './format';

test('formatDate puts a Russian month in the genitive', () => {
  expect(formatDate('2026-03-08', 'ru')).toBe('8 марта 2026');
});

test('formatDateTime uses a 24-hour clock', () => {
  expect(formatDateTime(new Date(2026, 2, 8, 17, 5), 'en')).toBe('8 March 2026, 17:05');
});

test.each([
  [0, 'en', '0 B'],
  [1536, 'en', '1.5 KB'],
  [1536, 'ru', '1,5 КБ'],
  [10_485_760, 'en', '10 MB'],
  [10_485_761, 'en', '10.1 MB'],
] as const)('formatByteSize(%i, %s) returns %s', (sizeBytes, language, expected) => {
  expect(formatByteSize(sizeBytes, language)).toBe(expected.replace(' ', '\u00A0'));
});
