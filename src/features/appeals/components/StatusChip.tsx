import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/src/components/ui';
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

export function StatusChip({ status }: { status: AppealRow['status'] }): ReactElement {
  const { t } = useTranslation('appeals');
  return <Chip label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
