import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { type FilePath, parseFilePath } from './filePath';
import type { FileInfo } from './FileStorage';
import { FileStorageError } from './FileStorageError';

// Libraries keep their own files in the same two OS directories, so the app uses a subdirectory.
const AREA_DIRECTORY_NAME = 'otklik';
const PARTIAL_DIRECTORY_NAME = 'otklik-partial';
const MIN_FREE_BYTES = 5 * 1024 * 1024;

export function resolveUri(path: FilePath): string {
  const { area, segments } = parseFilePath(path);
  const root = area === 'durable' ? Paths.document : Paths.cache;
  return Paths.join(root, AREA_DIRECTORY_NAME, ...segments);
}

export function getExistingFile(path: FilePath): File {
  const file = new File(resolveUri(path));
  if (!file.exists) {
    throw new FileStorageError('fileMissing', `open ${path}: file does not exist`);
  }
  return file;
}

export function describeFile(path: FilePath, file: File): FileInfo {
  return { path, sizeBytes: file.size, modifiedAtMs: file.lastModified ?? 0 };
}

/** iOS localises its error text and gives no code, so there only the free space tells. */
export function isDiskFullError(error: unknown): boolean {
  return /ENOSPC|No space left/.test(String(error)) || Paths.availableDiskSpace < MIN_FREE_BYTES;
}

/** Runs `operation`, and turns any failure into a `FileStorageError`. */
export async function runFileOperation<Result>(
  description: string,
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    if (cause instanceof FileStorageError) {
      throw cause;
    }
    const code = isDiskFullError(cause) ? 'diskFull' : 'io';
    throw new FileStorageError(code, `${description}: ${String(cause)}`, { cause });
  }
}

/** Has `writeContent` fill a temporary file, and moves it to `path` only once it is complete. */
export async function replaceFile(
  path: FilePath,
  writeContent: (partialFile: File) => void | Promise<void>,
): Promise<FileInfo> {
  const partialFile = new File(Paths.cache, PARTIAL_DIRECTORY_NAME, randomUUID());
  try {
    return await runFileOperation(`write ${path}`, async () => {
      const file = new File(resolveUri(path));
      partialFile.parentDirectory.create({ idempotent: true });
      await writeContent(partialFile);
      file.parentDirectory.create({ idempotent: true, intermediates: true });
      // An overwrite deletes and then renames; the synchronous form lets no reader in between.
      // A move also changes its receiver's `uri`, hence the second instance.
      new File(partialFile).moveSync(file, { overwrite: true });
      return describeFile(path, file);
    });
  } finally {
    deleteIfPresent(partialFile);
  }
}

/** Deletes what writes left behind when the OS ended the app in the middle of them. */
export function deletePartialFiles(): void {
  deleteIfPresent(new Directory(Paths.cache, PARTIAL_DIRECTORY_NAME));
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}
