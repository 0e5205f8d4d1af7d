import { displayNameSchema } from './displayName';

test.each([
  ['  Мария   К. ', 'Мария К.'],
  ['🙂'.repeat(30), '🙂'.repeat(30)],
  [' Я ', undefined],
  ['я'.repeat(31), undefined],
])('displayNameSchema turns "%s" into %p', (text, expected) => {
  expect(displayNameSchema.safeParse(text).data).toBe(expected);
});
