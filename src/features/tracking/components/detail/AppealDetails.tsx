import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appeal } from '@/src/api/generated/sdk';
import { QueryContent } from '@/src/components/query';
import { Banner, SectionTitle, SkeletonCards } from '@/src/components/ui';
import { getAppealState } from '@/src/features/appeals';
import { useMarkAppealRead } from '@/src/features/notifications';

import { useTimeline } from '../../hooks/useTimeline';
import { AppealActions } from './AppealActions';
import { AppealContentCard } from './AppealContentCard';
import { ReceiptCard } from './ReceiptCard';
import { ReplyCard } from './ReplyCard';
import { StatusCard } from './StatusCard';
import { TimelineCard } from './TimelineCard';
import { UnsentAdditionBanner } from './UnsentAdditionBanner';
import { WithdrawButton } from './WithdrawButton';

export function AppealDetails({ appeal }: { appeal: Appeal }): ReactElement {
  const { t } = useTranslation('tracking');
  const timelineQuery = useTimeline(appeal);
  const isOpen = getAppealState(appeal.status) === 'open';
  const retraction = timelineQuery.data?.events.findLast(({ kind }) => kind === 'replyRetracted');
  useMarkAppealRead(appeal.id);

  return (
    <>
      <UnsentAdditionBanner appeal={appeal} />
      <StatusCard appeal={appeal} />
      {isOpen && retraction && (
        <Banner
          icon="undo"
          title={t('events.replyRetracted')}
          message={t('retractionReason', { reason: retraction.note })}
        />
      )}
      {appeal.reply && <ReplyCard reply={appeal.reply} status={appeal.status} />}
      <AppealActions appeal={appeal} />
      <SectionTitle title={t('timelineTitle')} />
      <QueryContent query={timelineQuery} skeleton={<SkeletonCards count={1} />}>
        {({ events }) => <TimelineCard events={events} />}
      </QueryContent>
      <SectionTitle title={t('content.title')} />
      <AppealContentCard appeal={appeal} />
      <ReceiptCard appeal={appeal} />
      {isOpen && <WithdrawButton appeal={appeal} />}
    </>
  );
}
