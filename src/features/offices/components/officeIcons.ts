import type { OfficeKind } from '@/src/api/generated/sdk';
import type { IconName } from '@/src/components/ui';

export const KIND_ICONS: Record<OfficeKind, IconName> = {
  prosecutor: 'balance',
  governmentBody: 'account-balance',
};
