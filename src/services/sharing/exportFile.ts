import { Directory, type File } from 'expo-file-system';

import type { DocumentFile } from '../documentViewer/DocumentViewer';
import { getExistingFile, runFileOperation } from '../fileStorage/deviceFiles';
import { hasErrorCode } from '../hasErrorCode';

/** The picker reports a cancellation as an error; these are the codes on iOS and on Android. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** An account's archive can exceed Android's heap, into which each write is copied. */
export const COPY_CHUNK_BYTES = 16 * 1024 * 1024;

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, ...CANCELLATION_CODES)) {
      return null;
    }
    throw error;
  }
}

/** Numbers `fileName` if `directory` has it already, so that no file of the user's is replaced. */
function getUnusedFileName(directory: Directory, fileName: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name.normalize('NFC')));
  let candidate = fileName;
  for (let copyNumber = 2; usedNames.has(candidate); copyNumber += 1) {
    candidate = fileName.replace(/(\.[^.]+)?$/, `-${copyNumber}$1`);
  }
  return candidate;
}

/** `File.copy` cannot choose the copy's name in a directory that was picked on Android. */
function copyContent(sourceFile: File, file: File): void {
  const handle = sourceFile.open();
  try {
    for (let offset = 0; offset < sourceFile.size; offset += COPY_CHUNK_BYTES) {
      file.write(handle.readBytes(COPY_CHUNK_BYTES), { append: offset > 0 });
    }
  } finally {
    handle.close();
  }
}

export function exportFile({ path, mimeType }: DocumentFile): Promise<boolean> {
  return runFileOperation(`export ${path}`, async () => {
    const sourceFile = getExistingFile(path);
    const directory = await pickDirectory();
    if (!directory) {
      return false;
    }
    const file = directory.createFile(getUnusedFileName(directory, sourceFile.name), mimeType);
    try {
      copyContent(sourceFile, file);
    } catch (error) {
      file.delete();
      throw error;
    }
    return true;
  });
}
