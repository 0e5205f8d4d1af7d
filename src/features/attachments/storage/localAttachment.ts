import { z } from 'zod';

import { filePathSchema } from '@/src/services';

/** Part of a stored draft: a change here needs a new format version. See docs/outbox.md. */
export const localAttachmentSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  path: filePathSchema,
});

/** A picked file that passed the checks and was copied into the app's own storage. */
export type LocalAttachment = z.infer<typeof localAttachmentSchema>;
