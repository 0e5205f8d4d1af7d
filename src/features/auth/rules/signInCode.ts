export const CODE_LENGTH = 6;

/**
 * Keeps the digits of a typed or pasted code, such as `012 345`. A whole code that is pasted or
 * autofilled after `previousCode` replaces it.
 */
export function normalizeCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  return (addedDigits.length >= CODE_LENGTH ? addedDigits : digits).slice(0, CODE_LENGTH);
}
