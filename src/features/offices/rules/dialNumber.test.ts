import fc from 'fast-check';

import { getDialNumber } from './dialNumber';

test.each([
  ['8 (800) 000-12-34 доб. 5', '+78000001234,5'],
  ['8-800-000-12-34, доб.12-05', '+78000001234,1205'],
  ['+7 (495) 000–12–34 (вн. 204)', '+74950001234,204'],
  ['+7\u00A0495\u00A0000\u00A012\u00A034 ext 7', '+74950001234,7'],
  ['8 (415-2) 00-12-34 ДОБАВОЧНЫЙ: 31', '+74152001234,31'],
  ['(812) 000.12.34', '+78120001234'],
  ['(+7 495) 000-12-34', '+74950001234'],
  ['8 495 000 12 34 (приёмная, каб. 5)', '+74950001234'],
  ['каб. 12: 8 495 000 12 34 (9–18)', '+74950001234'],
  ['8 495 000 12 34 ежедневно 9–18', '+74950001234'],
  ['+375 17 000-12-34', '+375170001234'],
  ['112', '112'],
])('getDialNumber turns "%s" into %s', (printedPhone, expected) => {
  expect(getDialNumber(printedPhone)).toBe(expected);
});

test('getDialNumber passes on only digits, "+" and the pause', () => {
  const fragment = fc.constantFrom(...'0189+*#;,()- /?', 'доб.', 'тел');
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 40 }), (text) =>
      /^[\d+]*(,\d+)?$/.test(getDialNumber(text)),
    ),
    { seed: 1 },
  );
});
