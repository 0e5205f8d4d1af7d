import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { zAppealMessageRequest } from '@/src/api/generated/schemas/zod.gen';
import { localAttachmentSchema } from '@/src/features/attachments';
import { normalizeMultilineText } from '@/src/utils/text';

export const MAX_MESSAGE_LENGTH = zAppealMessageRequest.shape.text.maxLength ?? Infinity;

export const additionDraftSchema = z.object({
  /** The idempotency key of `text`. An edit keeps it: the server may hold the previous text. */
  messageId: z.string(),
  text: z.string(),
  attachments: z.array(localAttachmentSchema),
});

/** An unsent message and files for an appeal that is already filed. */
export type AdditionDraft = z.infer<typeof additionDraftSchema>;

export function createEmptyDraft(): AdditionDraft {
  return { messageId: randomUUID(), text: '', attachments: [] };
}

export function isDraftEmpty({ text, attachments }: AdditionDraft): boolean {
  return normalizeMultilineText(text) === '' && attachments.length === 0;
}
