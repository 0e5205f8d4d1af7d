import { Directory } from 'expo-file-system';

import type { DocumentFile } from '../documentViewer/DocumentViewer';
import { getExistingFile, runFileOperation } from '../fileStorage/deviceFiles';
import { hasErrorCode } from '../hasErrorCode';

/** The picker reports a cancellation as an error; these are the codes on iOS and on Android. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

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

export function exportFile({ path, mimeType }: DocumentFile): Promise<boolean> {
  return runFileOperation(`export ${path}`, async () => {
    const sourceFile = getExistingFile(path);
    const directory = await pickDirectory();
    if (!directory) {
      return false;
    }
    const bytes = await sourceFile.bytes();
    const file = directory.createFile(getUnusedFileName(directory, sourceFile.name), mimeType);
    try {
      file.write(bytes);
    } catch (error) {
      file.delete();
      throw error;
    }
    return true;
  });
}
