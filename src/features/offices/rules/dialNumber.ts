import { normalizePhone } from '@/src/rules/phone';

// Digits with separators and bracketed codes.
const NUMBER_PATTERN = /\+?\s*(?:(?:\(\+?[\d\s\p{Pd}]+\)|\d)[\s.\p{Pd}\p{Cf}]*)*\d/gu;
const EXTENSION_PATTERN = /(?:^|\P{L})(?:доб|доп|вн|ext|#)\p{L}*[\s.:№]*(\d[\d\p{Pd}]*)/iu;
// A whole national number, and then a note that begins with a digit. 8 10 starts a call abroad.
const EXCESS_DIGITS_PATTERN = /^(?:\+7|8(?!10))(\d{10})\d+$/;

/**
 * Turns a phone as a directory prints it into the digits to dial, with a pause before an
 * extension. The longest number in the text is the phone: a shorter one is a room or an hour.
 */
export function getDialNumber(printedPhone: string): string {
  const [longestNumber = ''] = [...(printedPhone.match(NUMBER_PATTERN) ?? [])].sort(
    (left, right) => normalizePhone(right).length - normalizePhone(left).length,
  );
  const phone = normalizePhone(longestNumber).replace(EXCESS_DIGITS_PATTERN, '+7$1');
  const remainder = printedPhone.slice(printedPhone.indexOf(longestNumber) + longestNumber.length);
  const extension = EXTENSION_PATTERN.exec(remainder)?.[1]?.replace(/\D/g, '');
  return extension ? `${phone},${extension}` : phone;
}
