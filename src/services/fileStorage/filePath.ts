import { z } from 'zod';

import { splitFileName } from '@/src/utils/fileName';

const storageAreaSchema = z.enum(['durable', 'cache']);

export const filePathSchema = z.templateLiteral([storageAreaSchema, '/', z.string()]);

/** The OS may empty `cache` at any time; only the app deletes from `durable`. */
type StorageArea = z.infer<typeof storageAreaSchema>;

/**
 * A path relative to a storage area, such as `durable/drafts/42/scan.pdf`. Records store this and
 * never a URI, because the iOS container moves when the app is updated.
 */
export type FilePath = z.infer<typeof filePathSchema>;

const MAX_BASE_NAME_LENGTH = 60;

/** Splits `path` into its area and segments. Throws if a segment would leave the area. */
export function parseFilePath(path: FilePath): { area: StorageArea; segments: string[] } {
  const [area, ...segments] = path.split('/').filter((segment) => segment !== '');
  if (segments.some((segment) => segment === '.' || segment === '..')) {
    throw new Error(`path "${path}" must not contain a "." or ".." segment`);
  }
  return { area: storageAreaSchema.parse(area), segments };
}

/**
 * Turns a title or a user's file name into one path segment, and keeps its extension. The result
 * is under 255 UTF-8 bytes and holds no character that is reserved in a URI.
 */
export function sanitizeFileName(fileName: string): string {
  const { baseName, extension } = splitFileName(fileName);
  const safeBaseName = baseName
    .normalize('NFC')
    .replace(/[^\p{L}\p{N}_().-]+/gu, ' ')
    .replace(/^[. ]+/, '');
  return ([...safeBaseName].slice(0, MAX_BASE_NAME_LENGTH).join('').trim() || 'file') + extension;
}
