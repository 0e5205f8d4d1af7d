import type { AppealType } from '@/src/api/generated/sdk';

/** Values that another screen puts into a new appeal. */
export interface AppealPrefill {
  recipientOfficeId?: string;
  topic?: string;
  text?: string;
  companyName?: string;
  taxId?: string;
  linkOrLocation?: string;
  inspectionRegistryNo?: string;
  escalatesAppealId?: string;
}

export type AppealFilter = 'all' | 'open' | 'closed' | 'unsent';

export type AppealsRoutes = {
  AppealForm: { type: AppealType; draftId?: string; prefill?: AppealPrefill };
  AppealConfirmation: { appealId: string };
  MyAppeals: { filter?: AppealFilter } | undefined;
  AppealDetail: { appealId: string };
  AppealAddition: { appealId: string };
};
