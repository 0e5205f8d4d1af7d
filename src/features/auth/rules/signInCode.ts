export const CODE_LENGTH = 6;

/** Keeps the digits of a typed or pasted code, such as `012 345`. */
export function normalizeCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
