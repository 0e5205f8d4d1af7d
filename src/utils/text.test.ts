import fc from 'fast-check';

import { countCodePoints, normalizeMultilineText, normalizeSingleLineText } from './text';

test('countCodePoints counts an emoji once', () => {
  expect(countCodePoints('да🙂')).toBe(3);
});

test.each([
  ['NUL', 'жало\u0000ба', 'жалоба'],
  ['a lone surrogate', 'жалоба\ud83d', 'жалоба'],
  ['CRLF', 'раз\r\nдва', 'раз\nдва'],
  ["Word's manual line break", 'раз\vдва', 'раз\nдва'],
  ['surrounding white space', ' \n жалоба\t', 'жалоба'],
])('normalizeMultilineText normalizes %s', (_name, text, expected) => {
  expect(normalizeMultilineText(text)).toBe(expected);
});

test('normalizeMultilineText keeps tabs, blank lines and emoji', () => {
  expect(normalizeMultilineText('раз\n\n\tдва 👨‍👩‍👧')).toBe('раз\n\n\tдва 👨‍👩‍👧');
});

test('normalizeSingleLineText joins pasted lines with one space', () => {
  expect(normalizeSingleLineText('ул. Лесная,\r\n  д. 5')).toBe('ул. Лесная, д. 5');
});

test('normalizeMultilineText is idempotent', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const normalizedText = normalizeMultilineText(text);
      expect(normalizeMultilineText(normalizedText)).toBe(normalizedText);
    }),
    { seed: 1 },
  );
});
