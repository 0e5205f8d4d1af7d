import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Notification } from '@/src/api/generated/sdk';
import { AppText, Card, Column, IconCircle, Row } from '@/src/components/ui';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useLanguage } from '@/src/hooks/useLanguage';

import { useOpenNotification } from '../hooks/useOpenNotification';
import { describeNotification } from '../rules/describeNotification';
import { useStyles } from '../styles/NotificationCard.styles';

export function NotificationCard({ notification }: { notification: Notification }): ReactElement {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const openNotification = useOpenNotification();
  const { title, body, icon, tone } = describeNotification(notification, useLanguage());
  const time = useFormatters().formatDateTime(notification.createdAt);
  const isUnread = !notification.isRead;

  return (
    <Card
      aria-label={[isUnread && t('unread'), title, body, time].filter(Boolean).join(', ')}
      onPress={() => openNotification(notification)}
      style={isUnread && styles.unreadCard}
    >
      <Row gap="xl">
        <IconCircle icon={icon} tone={tone} />
        <Column gap="xxs" isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText>{body}</AppText>
          <AppText variant="caption">{time}</AppText>
        </Column>
        {isUnread && <View style={styles.unreadDot} />}
      </Row>
    </Card>
  );
}
