import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppealReply, AppealStatus } from '@/src/api/generated/sdk';
import { AppText, Card, Column, Divider, IconCircle, IconText, Row } from '@/src/components/ui';
import { STATUS_ICONS, STATUS_TONES } from '@/src/features/appeals';
import { RemoteAttachmentRow } from '@/src/features/attachments';
import { useFormatters } from '@/src/hooks/useFormatters';

import { ExpandableText } from './ExpandableText';

interface ReplyCardProps {
  reply: AppealReply;
  status: AppealStatus;
}

export function ReplyCard({ reply, status }: ReplyCardProps): ReactElement {
  const { t } = useTranslation('tracking');
  const { formatDateTime } = useFormatters();
  const replyKind = status === 'rejected' || status === 'redirected' ? status : 'answered';

  return (
    <Card>
      <Row gap="xl">
        <IconCircle icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} />
        <Column gap="xxs" isFlexible>
          <AppText role="heading" variant="subheading">
            {t(`replyTitles.${replyKind}`)}
          </AppText>
          <AppText variant="caption">{formatDateTime(reply.at)}</AppText>
        </Column>
      </Row>
      <ExpandableText text={reply.text} />
      {reply.attachment && <RemoteAttachmentRow attachment={reply.attachment} />}
      <Divider />
      <Column gap="xs">
        <IconText icon="account-balance" text={reply.officeName} />
        {reply.authorName !== '' && <IconText icon="person-outline" text={reply.authorName} />}
      </Column>
    </Card>
  );
}
