import type { AppealRequest } from '@/src/api/generated/sdk';

import type { DraftContent } from '../storage/localAppeal';

/** Applies no rule, so a retry after an app update sends the same content under the same id. */
export function buildAppealRequest({ id, type, values }: DraftContent): AppealRequest {
  const { attachments, ...fields } = values;
  return {
    ...fields,
    id,
    type,
    recipientOfficeId: fields.recipientOfficeId || undefined,
    companyName: fields.companyName || undefined,
    taxId: fields.taxId || undefined,
    linkOrLocation: fields.linkOrLocation || undefined,
    patronymic: fields.patronymic || undefined,
    phone: fields.phone || undefined,
    escalatesAppealId: fields.escalatesAppealId || undefined,
    attachmentIds: attachments.map((attachment) => attachment.id),
  };
}
