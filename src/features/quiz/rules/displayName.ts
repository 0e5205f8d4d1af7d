import { zUserUpdate } from '@/src/api/generated/schemas/zod.gen';
import { normalizeSingleLineText } from '@/src/utils/text';

const displayNameSchema = zUserUpdate.shape.displayName.unwrap();
const { minLength, maxLength } = displayNameSchema;

export const DISPLAY_NAME_LIMITS = { min: minLength ?? 0, max: maxLength ?? Infinity };

/** Returns the normalised name, or null if its length is out of range. */
export function parseDisplayName(text: string): string | null {
  return displayNameSchema.safeParse(normalizeSingleLineText(text)).data ?? null;
}
