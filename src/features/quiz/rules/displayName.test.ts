import { parseDisplayName } from './displayName';

test.each([
  ['  Мария   К. ', 'Мария К.'],
  ['🙂'.repeat(30), '🙂'.repeat(30)],
  [' Я ', null],
  ['я'.repeat(31), null],
])('parseDisplayName turns "%s" into %p', (text, expected) => {
  expect(parseDisplayName(text)).toBe(expected);
});
