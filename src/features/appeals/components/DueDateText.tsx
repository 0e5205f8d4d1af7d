import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appeal } from '@/src/api/generated/sdk';
import { IconText } from '@/src/components/ui';
import { useFormatters } from '@/src/hooks/useFormatters';

import { getAppealState } from '../rules/appealStatus';

/** Says when the answer is due, that it is overdue, or when the appeal was closed. */
export function DueDateText({ appeal }: { appeal: Appeal }): ReactElement {
  const { t } = useTranslation('appeals');
  const { formatDate } = useFormatters();

  if (getAppealState(appeal.status) === 'closed') {
    const closingDate = formatDate(appeal.reply?.at ?? appeal.updatedAt);
    return <IconText icon="event-available" text={t('dates.closed', { date: closingDate })} />;
  }
  const date = formatDate(appeal.dueDate);
  return appeal.isOverdue ? (
    <IconText icon="error-outline" color="danger" text={t('dates.overdue', { date })} />
  ) : (
    <IconText icon="event" text={t('dates.due', { date })} />
  );
}
