import type { FilePath } from './filePath';
import { FileStorageError } from './FileStorageError';

export const SNIFF_LENGTH_BYTES = 512;

export function createStatusError(path: FilePath, httpStatus: number): FileStorageError {
  const isRefusal = httpStatus >= 400 && httpStatus < 500 && httpStatus !== 408;
  const message = `download ${path}: status ${httpStatus}`;
  return new FileStorageError(isRefusal ? 'httpStatus' : 'network', message, { httpStatus });
}

/** No file on our server is empty or begins with `<`; a Wi-Fi login page does. */
export function checkDownloadedContent(path: FilePath, bytes: Uint8Array): void {
  const prefix = new TextDecoder().decode(bytes.subarray(0, SNIFF_LENGTH_BYTES));
  if (/^\s*(<|$)/.test(prefix)) {
    throw new FileStorageError('network', `download ${path}: response is empty or is markup`);
  }
}
