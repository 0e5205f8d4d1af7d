import { normalizePhone } from '@/src/rules/phone';

// Digits with separators and bracketed codes, and then an optional extension.
const NUMBER_PATTERN =
  /(\+?\s*(?:(?:\(\+?[\d\s\p{Pd}]+\)|\d)[\s.\p{Pd}\p{Cf}]*)*\d)(?:[\s,.(]*(?:доб|доп|вн|ext|#)\p{L}*[\s.:]*(\d[\d\p{Pd}]*))?/giu;

/**
 * Turns a phone as a directory prints it into the digits to dial, with a pause before an
 * extension. The longest number in the text is the phone: a shorter one is a room or an hour.
 */
export function getDialNumber(printedPhone: string): string {
  const [longest] = [...printedPhone.matchAll(NUMBER_PATTERN)]
    .map(([, phone = '', extension = '']) => ({
      phone: normalizePhone(phone),
      extension: extension.replace(/\D/g, ''),
    }))
    .sort((left, right) => right.phone.length - left.phone.length);
  return [longest?.phone, longest?.extension].filter(Boolean).join(',');
}
