import { normalizeCode } from './signInCode';

test('a typed digit is appended', () => {
  expect(normalizeCode('407', '40')).toBe('407');
});

test('a seventh typed digit is ignored', () => {
  expect(normalizeCode('0123456', '012345')).toBe('012345');
});

test.each(['40', '999999'])('a pasted code replaces the digits %s', (previousCode) => {
  expect(normalizeCode(`${previousCode}012 345`, previousCode)).toBe('012345');
});

test('the pasted text of the e-mail gives its code', () => {
  expect(normalizeCode('Ваш код: 012345. Код действует 10 минут.', '')).toBe('012345');
});
