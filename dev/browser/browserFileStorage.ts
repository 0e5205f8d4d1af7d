import axios, { isAxiosError } from 'axios';

import { type DownloadRequest, type FileStorage, FileStorageError } from '@/src/services';
import {
  checkDownloadedContent,
  createStatusError,
} from '@/src/services/fileStorage/downloadRules';
import type { DeviceState } from '@/testing/fakes/DeviceState';
import { createFakeFileStorage, type FileBytes } from '@/testing/fakes/fakeFileStorage';

import { openIndexedDbFileStore } from './indexedDbFileStore';
import { readBlob } from './readBlob';

async function fetchSource(request: DownloadRequest): Promise<FileBytes> {
  const { url, path, headers, signal, onProgress } = request;
  const response = await axios
    .get<ArrayBuffer>(url, {
      headers,
      signal,
      responseType: 'arraybuffer',
      onDownloadProgress: ({ progress }) => progress !== undefined && onProgress?.(progress),
    })
    .catch((cause: unknown) => {
      if (isAxiosError(cause) && cause.response) {
        throw createStatusError(path, cause.response.status);
      }
      const code = signal?.aborted ? 'cancelled' : 'network';
      throw new FileStorageError(code, `download ${path}: ${String(cause)}`, { cause });
    });
  return new Uint8Array(response.data);
}

async function readSource(request: DownloadRequest): Promise<FileBytes> {
  const bytes = await fetchSource(request);
  // A picked file has a `blob:` URL, and may hold anything.
  if (!request.url.startsWith('blob:')) {
    checkDownloadedContent(request.path, bytes);
  }
  return bytes;
}

export async function openBrowserFileStorage(device: DeviceState): Promise<FileStorage> {
  const fileStorage = createFakeFileStorage(device, await openIndexedDbFileStore(), readSource);
  return {
    ...fileStorage,
    getDisplayUri: async (path) => URL.createObjectURL(await readBlob(fileStorage, path)),
    createUploadPart: (path, mimeType) => readBlob(fileStorage, path, mimeType),
  };
}
