import { File } from 'expo-file-system';

import { startIdleTimeout } from '../idleTimeout';
import { isDiskFullError, replaceFile } from './deviceFiles';
import { checkDownloadedContent, createStatusError, SNIFF_LENGTH_BYTES } from './downloadRules';
import type { DownloadRequest, FileInfo } from './FileStorage';
import { FileStorageError } from './FileStorageError';

const IDLE_TIMEOUT_MS = 30_000;
/** The native module reports the status only as text; Android adds the colon. */
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;

export function downloadFile(request: DownloadRequest): Promise<FileInfo> {
  return replaceFile(request.path, async (partialFile) => {
    await transferContent(request, partialFile);
    checkDownloadedContent(request.path, readPrefix(partialFile));
  });
}

async function transferContent(request: DownloadRequest, file: File): Promise<void> {
  const idleTimeout = startIdleTimeout(IDLE_TIMEOUT_MS, request.signal);
  try {
    await File.downloadFileAsync(request.url, file, {
      headers: request.headers ?? {},
      signal: idleTimeout.signal,
      onProgress: ({ bytesWritten, totalBytes }) => {
        idleTimeout.restart();
        if (totalBytes > 0) {
          request.onProgress?.(Math.min(1, bytesWritten / totalBytes));
        }
      },
    });
  } catch (cause) {
    throw createTransferError(request, cause);
  } finally {
    idleTimeout.dispose();
  }
}

function createTransferError({ path, signal }: DownloadRequest, cause: unknown): FileStorageError {
  const message = `download ${path}: ${String(cause)}`;
  if (signal?.aborted) {
    return new FileStorageError('cancelled', message, { cause });
  }
  const httpStatus = HTTP_STATUS_PATTERN.exec(String(cause))?.[1];
  if (httpStatus) {
    return createStatusError(path, Number(httpStatus));
  }
  return new FileStorageError(isDiskFullError(cause) ? 'diskFull' : 'network', message, { cause });
}

function readPrefix(file: File): Uint8Array {
  const handle = file.open();
  try {
    return handle.readBytes(Math.min(SNIFF_LENGTH_BYTES, file.size));
  } finally {
    handle.close();
  }
}
