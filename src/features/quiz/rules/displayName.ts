import { zUserUpdate } from '@/src/api/generated/schemas/zod.gen';
import { countCodePoints, normalizeSingleLineText } from '@/src/utils/text';

const { minLength, maxLength } = zUserUpdate.shape.displayName.unwrap();

export const DISPLAY_NAME_LIMITS = { min: minLength ?? 0, max: maxLength ?? Infinity };

/** Returns the normalised name, or null if its length is out of range. */
export function parseDisplayName(text: string): string | null {
  const name = normalizeSingleLineText(text);
  const length = countCodePoints(name);
  return length >= DISPLAY_NAME_LIMITS.min && length <= DISPLAY_NAME_LIMITS.max ? name : null;
}
