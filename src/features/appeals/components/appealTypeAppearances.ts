import type { AppealType } from '@/src/api/generated/sdk';
import type { IconName } from '@/src/components/ui';
import type { Tone } from '@/src/constants/theme';

export const APPEAL_TYPE_APPEARANCES: Record<AppealType, { icon: IconName; tone: Tone }> = {
  general: { icon: 'edit-note', tone: 'accent' },
  serviceFamily: { icon: 'military-tech', tone: 'success' },
  minors: { icon: 'escalator-warning', tone: 'warning' },
  extremism: { icon: 'report', tone: 'danger' },
  entrepreneur: { icon: 'storefront', tone: 'info' },
};
