import type { AppealStatus } from '@/src/api/generated/sdk';
import type { IconName } from '@/src/components/ui';
import type { Tone } from '@/src/constants/theme';

import type { AppealRow } from '../rules/appealRows';

export const STATUS_TONES: Record<AppealRow['status'], Tone> = {
  draft: 'neutral',
  sending: 'warning',
  refused: 'danger',
  submitted: 'info',
  registered: 'info',
  inReview: 'info',
  answered: 'success',
  redirected: 'warning',
  rejected: 'danger',
  withdrawn: 'neutral',
};

export const STATUS_ICONS: Record<AppealStatus, IconName> = {
  submitted: 'send',
  registered: 'assignment',
  inReview: 'manage-search',
  answered: 'task-alt',
  redirected: 'redo',
  rejected: 'block',
  withdrawn: 'close',
};
