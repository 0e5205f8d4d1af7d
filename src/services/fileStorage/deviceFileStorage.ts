import { Directory, File, Paths } from 'expo-file-system';

import { downloadFile } from './deviceDownload';
import {
  deleteIfPresent,
  describeFile,
  getExistingFile,
  replaceFile,
  resolveUri,
  runFileOperation,
} from './deviceFiles';
import type { FilePath } from './filePath';
import type { FileInfo, FileStorage } from './FileStorage';
import { FileStorageError } from './FileStorageError';

function listDirectory(directoryPath: FilePath, directory: Directory): FileInfo[] {
  const prefix: FilePath = directoryPath.endsWith('/') ? directoryPath : `${directoryPath}/`;
  return directory.list().flatMap((entry) => {
    // iOS lists names in decomposed form, so "й" would differ from the path that was written.
    const path: FilePath = `${prefix}${entry.name.normalize('NFC')}`;
    return entry instanceof Directory ? listDirectory(path, entry) : describeFile(path, entry);
  });
}

function importFile(sourceUri: string, path: FilePath): Promise<FileInfo> {
  const sourceFile = new File(sourceUri);
  if (!sourceFile.exists) {
    throw new FileStorageError('fileMissing', `import ${path}: source file does not exist`);
  }
  return replaceFile(path, (file) => sourceFile.copy(file));
}

export const deviceFileStorage: FileStorage = {
  downloadFile,
  writeText: async (path, text) => {
    await replaceFile(path, (file) => file.write(text));
  },
  copyFile: (sourcePath, path) =>
    replaceFile(path, (file) => getExistingFile(sourcePath).copy(file)),
  importFile: (sourceUri, path) =>
    runFileOperation(`import ${path}`, () => importFile(sourceUri, path)),
  readBytes: (path) => runFileOperation(`read ${path}`, () => getExistingFile(path).bytes()),
  readText: (path) =>
    runFileOperation(`read ${path}`, () => {
      const file = new File(resolveUri(path));
      return file.exists ? file.text() : null;
    }),
  getFileInfo: (path) =>
    runFileOperation(`stat ${path}`, () => {
      const file = new File(resolveUri(path));
      return file.exists ? describeFile(path, file) : null;
    }),
  listFiles: (directoryPath) =>
    runFileOperation(`list ${directoryPath}`, () => {
      const directory = new Directory(resolveUri(directoryPath));
      return directory.exists ? listDirectory(directoryPath, directory) : [];
    }),
  deletePath: (path) =>
    runFileOperation(`delete ${path}`, () => {
      const uri = resolveUri(path);
      deleteIfPresent(Paths.info(uri).isDirectory ? new Directory(uri) : new File(uri));
    }),
  getDisplayUri: (path) => runFileOperation(`open ${path}`, () => getExistingFile(path).uri),
  createUploadPart: (path, mimeType) =>
    // React Native percent-encodes a non-ASCII `name`, so the real name is sent as its own field.
    runFileOperation(`open ${path}`, () => ({
      uri: getExistingFile(path).uri,
      name: 'file',
      type: mimeType,
    })),
};
