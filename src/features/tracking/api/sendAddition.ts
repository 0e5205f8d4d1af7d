import type { ApiClient } from '@/src/api';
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
  /** Receives what is still unsent, after each part that the server has accepted. */
  onPartSent: (remainder: AdditionDraft) => Promise<void>;
  onProgress: (progress: UploadProgress) => void;
}

/** Sends the message first, because it gets through a network that is too weak for a file. */
export async function sendAddition(
  draft: AdditionDraft,
  { onPartSent, onProgress, ...uploadOptions }: SendOptions,
): Promise<void> {
  const text = normalizeMultilineText(draft.text);
  if (text) {
    await addAppealMessage({
      client: uploadOptions.apiClient,
      path: { id: uploadOptions.appealId },
      body: { id: draft.messageId, text },
    });
    await onPartSent({ ...draft, text: '' });
  }
  for (const [index, attachment] of draft.attachments.entries()) {
    const { fileName } = attachment;
    onProgress({ fileName, fraction: 0 });
    await uploadLocalAttachment(attachment, {
      ...uploadOptions,
      onProgress: (fraction) => onProgress({ fileName, fraction }),
    });
    await onPartSent({ ...draft, text: '', attachments: draft.attachments.slice(index + 1) });
  }
}
