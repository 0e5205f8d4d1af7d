import fc from 'fast-check';

import { emailSchema, isValidEmail } from './email';

test.each([
  [' Ivan.Petrov@Example.org ', 'ivan.petrov@example.org'],
  ['ivan@Пример.РФ', 'ivan@пример.рф'],
  ['ivan@xn--e1afmkfd.xn--p1ai', 'ivan@xn--e1afmkfd.xn--p1ai'],
  ['ivan+appeals@example.org', 'ivan+appeals@example.org'],
  ['Иван@пример.рф', 'иван@пример.рф'],
  ['\u202Aivan@example.org\u200B ', 'ivan@example.org'],
])('emailSchema accepts "%s" as %s', (typedValue, expected) => {
  expect(emailSchema.parse(typedValue)).toBe(expected);
});

test.each([
  '',
  'ivan@example',
  'a@example.org, b@example.org',
  'Ivan <ivan@example.org>',
  'ivan petrov@example.org',
  'ivan..petrov@example.org',
  'ivan@example..org',
  'ivan@-example.org',
  'ivan@example.r',
  'ivan@192.0.2.10',
  `${'a'.repeat(65)}@example.org`,
])('isValidEmail rejects "%s"', (typedValue) => {
  expect(isValidEmail(typedValue)).toBe(false);
});

test('isValidEmail rejects an address over 254 characters', () => {
  expect(isValidEmail(`ivan@${'example.'.repeat(31)}org`)).toBe(false);
});

test('letter case and surrounding spaces never change an address', () => {
  const addresses = fc.emailAddress().filter((address) => address.length <= 254);
  fc.assert(
    fc.property(addresses, (address) => {
      expect(emailSchema.parse(` ${address.toUpperCase()}\u00A0`)).toBe(address);
    }),
    { seed: 1 },
  );
});
