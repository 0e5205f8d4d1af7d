import { hasProblemCode, NetworkError } from '@/src/api';
import type { ApiClient } from '@/src/api';
import { createAppeal, getAppeal } from '@/src/api/generated/sdk';
import type { Appeal } from '@/src/api/generated/sdk';
import { uploadLocalAttachment } from '@/src/features/attachments';
import type { LocalAttachment } from '@/src/features/attachments';

import { buildAppealRequest } from '../rules/appealRequest';
import type { SendingAppeal } from '../storage/localAppeal';
import type { AccountStorage } from '../storage/localAppealStore';
import { recordUploads } from '../storage/transitions';
import { setUploadProgress } from './uploadProgress';

export interface DeliveryOptions extends AccountStorage {
  /** Must carry the token of `accountId`. */
  apiClient: ApiClient;
  signal?: AbortSignal;
}

function sumSizes(attachments: LocalAttachment[]): number {
  return attachments.reduce((totalBytes, attachment) => totalBytes + attachment.sizeBytes, 0);
}

async function uploadRemainingFiles(entry: SendingAppeal, options: DeliveryOptions): Promise<void> {
  const { attachments } = entry.values;
  const uploadedIds = [...entry.uploadedAttachmentIds];
  const remainingAttachments = attachments.filter(({ id }) => !uploadedIds.includes(id));
  const totalBytes = sumSizes(attachments);
  let uploadedBytes = totalBytes - sumSizes(remainingAttachments);

  for (const attachment of remainingAttachments) {
    const reportProgress = (fileFraction: number): void => {
      const fraction = (uploadedBytes + fileFraction * attachment.sizeBytes) / totalBytes;
      setUploadProgress({ appealId: entry.id, fraction });
    };
    reportProgress(0);
    await uploadLocalAttachment(attachment, {
      ...options,
      appealId: entry.id,
      onProgress: reportProgress,
    });
    uploadedBytes += attachment.sizeBytes;
    uploadedIds.push(attachment.id);
    await recordUploads(options.accountId, entry.id, uploadedIds);
  }
  setUploadProgress({ appealId: entry.id, fraction: 1 });
}

async function fileAppeal(entry: SendingAppeal, options: DeliveryOptions): Promise<Appeal> {
  await uploadRemainingFiles(entry, options);

  const request = { client: options.apiClient, signal: options.signal };
  const { data: appeal } = await createAppeal({
    ...request,
    body: buildAppealRequest(entry),
  }).catch((error: unknown) => {
    if (!hasProblemCode(error, 'idempotency_conflict')) {
      throw error;
    }
    return getAppeal({ ...request, path: { id: entry.id } });
  });
  if (appeal.id !== entry.id || !appeal.registrationNo) {
    throw new NetworkError(`file appeal ${entry.id}: the response lacks its id or registrationNo`);
  }
  return appeal;
}

/** Makes one attempt to send `entry`, and resolves to the appeal that the server holds. */
export async function deliverAppeal(
  entry: SendingAppeal,
  options: DeliveryOptions,
): Promise<Appeal> {
  try {
    return await fileAppeal(entry, options);
  } catch (error) {
    if (!hasProblemCode(error, 'attachment_missing')) {
      throw error;
    }
    // The server deletes an upload that no appeal has bound within 7 days.
    await recordUploads(options.accountId, entry.id, []);
    return fileAppeal({ ...entry, uploadedAttachmentIds: [] }, options);
  }
}
