import { NetworkError } from '@/src/api';
import type { ApiClient } from '@/src/api';
import { uploadAttachment } from '@/src/api/generated/sdk';
import { type FileStorage, startIdleTimeout } from '@/src/services';

import type { LocalAttachment } from '../storage/localAttachment';

const BASE_TIMEOUT_MS = 60_000;
/** 96 kbit/s: a 128 kbit/s link, less its overhead. */
const SLOWEST_UPLOAD_BYTES_PER_MS = 12;
/** Progress counts bytes handed to the socket, whose buffer can take over a minute to drain. */
const IDLE_TIMEOUT_MS = 120_000;

interface UploadOptions {
  apiClient: ApiClient;
  fileStorage: FileStorage;
  appealId: string;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Safe to repeat. Rejects with a `FileStorageError` if the local file is missing. */
export async function uploadLocalAttachment(
  { id, fileName, mime, sizeBytes, path }: LocalAttachment,
  { apiClient, fileStorage, appealId, onProgress, signal }: UploadOptions,
): Promise<void> {
  // The generated types know only the browser's FormData.
  const file = (await fileStorage.createUploadPart(path, mime)) as Blob;
  const formData = new FormData();
  formData.append('id', id);
  formData.append('fileName', fileName);
  formData.append('file', file);

  // Android has no idle timeout of its own, and a stalled upload holds up the whole outbox.
  const idleTimeout = startIdleTimeout(IDLE_TIMEOUT_MS, signal);
  const { data } = await uploadAttachment({
    client: apiClient,
    path: { id: appealId },
    body: { id, fileName, file },
    // The generated serializer would send React Native's `{uri, name, type}` as a JSON string.
    bodySerializer: () => formData,
    // Android applies this to the whole upload, also while JavaScript's timers are paused.
    timeout: BASE_TIMEOUT_MS + Math.ceil(sizeBytes / SLOWEST_UPLOAD_BYTES_PER_MS),
    onUploadProgress: ({ progress = 0 }) => {
      idleTimeout.restart();
      onProgress?.(progress);
    },
    signal: idleTimeout.signal,
  }).finally(idleTimeout.dispose);
  if (data.id !== id) {
    throw new NetworkError(`upload attachment ${id}: the response does not carry its id`);
  }
}
