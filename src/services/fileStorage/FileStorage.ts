import type { FilePath } from './filePath';

export interface FileInfo {
  path: FilePath;
  sizeBytes: number;
  /** Milliseconds since the epoch. */
  modifiedAtMs: number;
}

export interface DownloadRequest {
  /** An absolute URL. */
  url: string;
  path: FilePath;
  /** Carries `Authorization` for a private file. */
  headers?: Record<string, string>;
  /** Receives a fraction from 0 to 1, if the response states its length. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** A value for `FormData.append`. React Native's `FormData` takes the plain object. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/**
 * The app's private files. A write creates its parent directories, replaces an existing file, and
 * is atomic: after a failure, `path` holds its previous content or nothing.
 */
export interface FileStorage {
  /** Resolves to null if the file is missing. */
  readText(path: FilePath): Promise<string | null>;
  readBytes(path: FilePath): Promise<Uint8Array>;
  writeText(path: FilePath, text: string): Promise<void>;
  /** Copies the file at `sourceUri`, the `uri` of a `PickedFile`, to `path`. */
  importFile(sourceUri: string, path: FilePath): Promise<FileInfo>;
  copyFile(sourcePath: FilePath, path: FilePath): Promise<FileInfo>;
  /** Never stores an error response or an HTML page. Times out when no data arrives. */
  downloadFile(request: DownloadRequest): Promise<FileInfo>;
  /** Resolves to null if the file is missing. */
  getFileInfo(path: FilePath): Promise<FileInfo | null>;
  /** Lists the files under `directoryPath` at any depth; `cache/` lists the whole area. */
  listFiles(directoryPath: FilePath): Promise<FileInfo[]>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  deletePath(path: FilePath): Promise<void>;
  /** Returns a URI for an image or video component, valid until the app exits. */
  getDisplayUri(path: FilePath): Promise<string>;
  /** Rejects with `fileMissing`, which the HTTP client would report as a network error. */
  createUploadPart(path: FilePath, mimeType: string): Promise<UploadPart>;
}
