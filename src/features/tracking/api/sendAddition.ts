import { randomUUID } from 'expo-crypto';

import { type ApiClient, hasProblemCode } from '@/src/api';
import { addAppealMessage } from '@/src/api/generated/sdk';
import { uploadLocalAttachment } from '@/src/features/attachments';
import type { FileStorage } from '@/src/services';
import { normalizeMultilineText } from '@/src/utils/text';

import type { AdditionDraft } from '../rules/additionDraft';

export interface UploadProgress {
  fileName: string;
  fraction: number;
}

interface SendOptions {
  apiClient: ApiClient;
  fileStorage: FileStorage;
  appealId: string;
  /** Receives what is still unsent, after each part that the server holds. */
  saveRemainder: (remainder: AdditionDraft) => Promise<void>;
  onProgress: (progress: UploadProgress) => void;
}

/** Resolves to the draft without its text. */
async function sendMessage(
  draft: AdditionDraft,
  { apiClient, appealId, saveRemainder }: SendOptions,
): Promise<AdditionDraft> {
  const body = { id: draft.messageId, text: normalizeMultilineText(draft.text) };
  try {
    await addAppealMessage({ client: apiClient, path: { id: appealId }, body });
  } catch (error) {
    // An earlier text arrived under this id. The next attempt sends the edit as a second message.
    if (hasProblemCode(error, 'idempotency_conflict')) {
      await saveRemainder({ ...draft, messageId: randomUUID() });
    }
    throw error;
  }
  const remainder = { ...draft, messageId: randomUUID(), text: '' };
  await saveRemainder(remainder);
  return remainder;
}

/** Sends the message first, because it succeeds on a network that is too slow for a file. */
export async function sendAddition(draft: AdditionDraft, options: SendOptions): Promise<void> {
  const { saveRemainder, onProgress, ...uploadOptions } = options;
  const hasText = normalizeMultilineText(draft.text) !== '';
  const remainder = hasText ? await sendMessage(draft, options) : draft;

  for (const [index, attachment] of remainder.attachments.entries()) {
    const { fileName } = attachment;
    onProgress({ fileName, fraction: 0 });
    await uploadLocalAttachment(attachment, {
      ...uploadOptions,
      onProgress: (fraction) => onProgress({ fileName, fraction }),
    });
    await saveRemainder({ ...remainder, attachments: remainder.attachments.slice(index + 1) });
  }
}
