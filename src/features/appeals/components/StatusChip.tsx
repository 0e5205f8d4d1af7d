import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/src/components/ui';

import type { AppealRow } from '../rules/appealRows';
import { STATUS_TONES } from './statusAppearances';

export function StatusChip({ status }: { status: AppealRow['status'] }): ReactElement {
  const { t } = useTranslation('appeals');
  return <Chip label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
