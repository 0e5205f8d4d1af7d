import { z } from 'zod';

import { zTaxId } from '@/src/api/generated/schemas/zod.gen';

const CHECK_DIGIT_WEIGHTS = [3, 7, 2, 4, 10, 3, 5, 9, 4, 6, 8];

/** Removes spaces, dashes, invisible marks and a pasted «ИНН» label. */
export function normalizeTaxId(typedTaxId: string): string {
  return typedTaxId.replace(/[\s\p{Pd}\p{Cf}]/gu, '').replace(/^инн:?/i, '');
}

/** Takes a tax ID as typed, and gives its 10 or 12 digits. */
export const taxIdSchema = z.string().overwrite(normalizeTaxId).pipe(zTaxId);

function isCheckDigitValid(digits: number[], index: number): boolean {
  const weightedSum = CHECK_DIGIT_WEIGHTS.slice(-index).reduce(
    (sum, weight, digitIndex) => sum + weight * (digits[digitIndex] ?? 0),
    0,
  );
  return (weightedSum % 11) % 10 === digits[index];
}

/** Returns true for 10 or 12 digits that are probably mistyped, and false for any other text. */
export function hasWrongCheckDigit(typedTaxId: string): boolean {
  const taxId = taxIdSchema.safeParse(typedTaxId).data;
  if (!taxId) {
    return false;
  }
  const digits = [...taxId].map(Number);
  const checkDigitIndexes = digits.length === 10 ? [9] : [10, 11];
  return !checkDigitIndexes.every((index) => isCheckDigitValid(digits, index));
}
