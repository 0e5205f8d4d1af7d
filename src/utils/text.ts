const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085]/g;
// A lone surrogate has no UTF-8 form, and PostgreSQL cannot store NUL.
const CONTROL_CHARACTER_PATTERN = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;

/** Counts as the server does: an emoji is one code point, though two UTF-16 units. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Trims `text`, writes each line break as `\n`, and removes control characters other than tab. */
export function normalizeMultilineText(text: string): string {
  return text.replace(LINE_BREAK_PATTERN, '\n').replace(CONTROL_CHARACTER_PATTERN, '').trim();
}

/** As `normalizeMultilineText`, and replaces each run of white space with one space. */
export function normalizeSingleLineText(text: string): string {
  return normalizeMultilineText(text).replace(/\s+/g, ' ');
}
