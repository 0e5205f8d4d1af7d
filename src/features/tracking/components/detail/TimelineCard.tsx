import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppealEvent } from '@/src/api/generated/sdk';
import { AppText, Card, Chip, Column, IconCircle } from '@/src/components/ui';
import { STATUS_ICONS, STATUS_TONES } from '@/src/features/appeals';
import { useFormatters } from '@/src/hooks/useFormatters';

import { useStyles } from '../../styles/TimelineCard.styles';
import { ExpandableText } from './ExpandableText';

const APPEARANCES = {
  messageAdded: { icon: 'chat-bubble-outline', tone: 'accent' },
  attachmentAdded: { icon: 'attach-file', tone: 'accent' },
  extended: { icon: 'update', tone: 'warning' },
  replyRetracted: { icon: 'undo', tone: 'warning' },
} as const;

function EventRow({ event, isLast }: { event: AppealEvent; isLast: boolean }): ReactElement {
  const { t } = useTranslation(['tracking', 'appeals']);
  const styles = useStyles();
  const { formatDate, formatDateTime } = useFormatters();
  const { kind, status } = event;
  const isStatusChange = kind === 'statusChanged';
  const { icon, tone } = isStatusChange
    ? { icon: STATUS_ICONS[status], tone: STATUS_TONES[status] }
    : APPEARANCES[kind];
  const title = isStatusChange
    ? t(`appeals:statuses.${status}`)
    : t(`events.${kind}`, { date: event.dueDate && formatDate(event.dueDate) });
  // The note of a status change is the reply, which has its own card.
  const text = isStatusChange ? undefined : (event.note ?? event.attachment?.fileName);

  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.marker}>
        <IconCircle icon={icon} tone={event.isRetracted ? 'neutral' : tone} size="small" />
        {!isLast && <View style={styles.connector} />}
      </View>
      <Column gap="xs" isFlexible style={!isLast && styles.spacedContent}>
        <View accessible>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption">{formatDateTime(event.at)}</AppText>
        </View>
        {event.isRetracted && <Chip label={t('retracted')} />}
        {text ? <ExpandableText text={text} /> : null}
      </Column>
    </View>
  );
}

export function TimelineCard({ events }: { events: AppealEvent[] }): ReactElement {
  return (
    <Card>
      <View role="list">
        {events.map((event, index) => (
          <EventRow key={event.id} event={event} isLast={index === events.length - 1} />
        ))}
      </View>
    </Card>
  );
}
