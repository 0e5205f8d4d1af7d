import type { ZodType } from 'zod';

/** Returns null if `text` is missing, is not JSON or does not match `schema`. */
export function parseJson<Value>(text: string | null, schema: ZodType<Value>): Value | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
