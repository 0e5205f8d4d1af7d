import { z } from 'zod';

import { getAccountDirectory } from '@/src/api';
import { zAppealType } from '@/src/api/generated/schemas/zod.gen';
import { localAttachmentSchema } from '@/src/features/attachments';
import type { FilePath } from '@/src/services';

/** Records outlive app updates. docs/outbox.md says how to change the format. */
export const FORMAT_VERSION = 1;

// No limits here: a draft holds whatever was typed.
export const appealValuesSchema = z.object({
  recipientOfficeId: z.string(),
  topic: z.string(),
  companyName: z.string(),
  taxId: z.string(),
  linkOrLocation: z.string(),
  text: z.string(),
  attachments: z.array(localAttachmentSchema),
  surname: z.string(),
  givenName: z.string(),
  patronymic: z.string(),
  email: z.string(),
  phone: z.string(),
  postalAddress: z.string(),
  consent: z.boolean(),
  consentVersion: z.number().optional(),
  inspectionRegistryNo: z.string().optional(),
  escalatesAppealId: z.string().optional(),
});

const refusalSchema = z.object({
  code: z.string(),
  fieldNames: z.array(z.string()),
  fileName: z.string().optional(),
});

const draftSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  id: z.string(),
  type: zAppealType,
  status: z.literal('draft'),
  values: appealValuesSchema,
  /** The last edit of a draft; afterwards, the time of Submit. */
  updatedAtMs: z.number(),
});

const sendingAppealSchema = draftSchema.extend({
  status: z.literal('sending'),
  uploadedAttachmentIds: z.array(z.string()),
  failureCount: z.number(),
  nextAttemptAtMs: z.number(),
});

const refusedAppealSchema = draftSchema.extend({
  status: z.literal('refused'),
  uploadedAttachmentIds: z.array(z.string()),
  refusal: refusalSchema,
});

export const localAppealSchema = z.discriminatedUnion('status', [
  draftSchema,
  sendingAppealSchema,
  refusedAppealSchema,
]);

export type AppealValues = z.infer<typeof appealValuesSchema>;
export type Refusal = z.infer<typeof refusalSchema>;
export type Draft = z.infer<typeof draftSchema>;
export type DraftContent = Pick<Draft, 'id' | 'type' | 'values'>;
export type SendingAppeal = z.infer<typeof sendingAppealSchema>;
export type RefusedAppeal = z.infer<typeof refusedAppealSchema>;
/** An appeal that the server has not acknowledged: a draft or an outbox entry. */
export type LocalAppeal = z.infer<typeof localAppealSchema>;

export function getAppealDirectory(accountId: string, appealId: string): FilePath {
  return `${getAccountDirectory(accountId)}/appeals/${appealId}`;
}
