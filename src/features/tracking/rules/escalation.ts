import type { Appeal } from '@/src/api/generated/sdk';
import { formatDate, i18n, type Language } from '@/src/i18n';
import type { AppealPrefill } from '@/src/types/routes/appeals';

/** The text does not repeat the original's, which the recipient reads through the link. */
export function createEscalationPrefill(appeal: Appeal, language: Language): AppealPrefill {
  const { status, reply } = appeal;
  const reason = status === 'answered' || status === 'rejected' ? status : 'overdue';

  return {
    escalatesAppealId: appeal.id,
    recipientOfficeId: appeal.escalationOfficeId,
    topic: appeal.topic,
    companyName: appeal.companyName,
    taxId: appeal.taxId,
    inspectionRegistryNo: appeal.inspectionRegistryNo,
    linkOrLocation: appeal.linkOrLocation,
    text: i18n.t(`tracking:escalation.texts.${reason}`, {
      lng: language,
      registrationNo: appeal.registrationNo,
      officeName: appeal.recipientOfficeName,
      filingDate: formatDate(appeal.createdAt, language),
      date: formatDate(reply?.at ?? appeal.dueDate, language),
    }),
  };
}
