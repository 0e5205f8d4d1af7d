import {
  type DownloadRequest,
  type FileInfo,
  type FilePath,
  type FileStorage,
  FileStorageError,
  parseFilePath,
} from '@/src/services';

import type { DeviceState } from './DeviceState';

export type FileBytes = Uint8Array<ArrayBuffer>;

export interface StoredFile {
  bytes: FileBytes;
  modifiedAtMs: number;
}

/** The part of `Map` that the fake uses. A persistent store answers asynchronously. */
export interface FileStore {
  get(path: FilePath): Promise<StoredFile | undefined> | StoredFile | undefined;
  set(path: FilePath, file: StoredFile): unknown;
  delete(path: FilePath): unknown;
  keys(): Promise<Iterable<FilePath>> | Iterable<FilePath>;
}

/** Reads a picked file's URI or a download's URL. Rejects with a `FileStorageError`. */
export type SourceReader = (request: DownloadRequest) => Promise<FileBytes>;

export function createFakeFileStorage(
  device: DeviceState,
  store: FileStore,
  readSource: SourceReader,
): FileStorage {
  async function readBytes(path: FilePath): Promise<FileBytes> {
    const file = await store.get(path);
    if (!file) {
      throw new FileStorageError('fileMissing', `read ${path}: file does not exist`);
    }
    return file.bytes;
  }

  async function writeBytes(path: FilePath, bytes: FileBytes): Promise<FileInfo> {
    parseFilePath(path);
    if (device.settings.isDiskFull) {
      throw new FileStorageError('diskFull', `write ${path}: no space left on device`);
    }
    const modifiedAtMs = Date.now();
    await store.set(path, { bytes, modifiedAtMs });
    return { path, sizeBytes: bytes.length, modifiedAtMs };
  }

  async function getFileInfo(path: FilePath): Promise<FileInfo | null> {
    const file = await store.get(path);
    return file ? { path, sizeBytes: file.bytes.length, modifiedAtMs: file.modifiedAtMs } : null;
  }

  async function listPaths(directoryPath: FilePath): Promise<FilePath[]> {
    const prefix = directoryPath.replace(/\/?$/, '/');
    return [...(await store.keys())].filter((path) => path.startsWith(prefix));
  }

  return {
    readBytes,
    getFileInfo,
    async readText(path) {
      const file = await store.get(path);
      return file ? new TextDecoder().decode(file.bytes) : null;
    },
    async writeText(path, text) {
      await writeBytes(path, new TextEncoder().encode(text));
    },
    importFile: async (url, path) => writeBytes(path, await readSource({ url, path })),
    copyFile: async (sourcePath, path) => writeBytes(path, await readBytes(sourcePath)),
    async downloadFile(request) {
      if (request.signal?.aborted) {
        throw new FileStorageError('cancelled', `download ${request.path}: signal is aborted`);
      }
      if (!device.settings.isOnline) {
        throw new FileStorageError('network', `download ${request.path}: device is offline`);
      }
      return writeBytes(request.path, await readSource(request));
    },
    async listFiles(directoryPath) {
      const files = await Promise.all((await listPaths(directoryPath)).map(getFileInfo));
      return files.filter((file) => file !== null);
    },
    async deletePath(path) {
      const paths = [path, ...(await listPaths(path))];
      await Promise.all(paths.map((filePath) => store.delete(filePath)));
    },
    async getDisplayUri(path) {
      await readBytes(path);
      return `file:///${path}`;
    },
    async createUploadPart(path, mimeType) {
      await readBytes(path);
      return { uri: `file:///${path}`, name: 'file', type: mimeType };
    },
  };
}
