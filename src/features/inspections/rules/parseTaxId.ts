import { zTaxId } from '@/src/api/generated/schemas/zod.gen';
import { normalizeTaxId } from '@/src/rules/taxId';

/** Returns the tax ID that `text` spells, or undefined for any other text. */
export function parseTaxId(text: string): string | undefined {
  return zTaxId.safeParse(normalizeTaxId(text)).data;
}
