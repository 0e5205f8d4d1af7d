import type { AppealType } from '@/src/api/generated/sdk';
import type { AppealPrefill } from '@/src/types/routes/appeals';

import type { AppealValues } from '../storage/localAppeal';

const DEFAULT_TOPICS: Record<AppealType, string> = {
  general: '',
  serviceFamily: 'serviceFamily',
  minors: 'minors',
  extremism: 'other',
  entrepreneur: 'other',
};

export function createInitialValues(
  type: AppealType,
  accountEmail: string,
  prefill: AppealPrefill = {},
): AppealValues {
  return {
    recipientOfficeId: prefill.recipientOfficeId ?? '',
    topic: prefill.topic ?? DEFAULT_TOPICS[type],
    companyName: prefill.companyName ?? '',
    taxId: prefill.taxId ?? '',
    linkOrLocation: prefill.linkOrLocation ?? '',
    text: prefill.text ?? '',
    attachments: [],
    surname: '',
    givenName: '',
    patronymic: '',
    email: accountEmail,
    phone: '',
    postalAddress: '',
    consent: false,
    inspectionRegistryNo: prefill.inspectionRegistryNo,
    escalatesAppealId: prefill.escalatesAppealId,
  };
}
