import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconButton } from '@/src/components/ui';
import { useGuardedNavigate } from '@/src/hooks/useGuardedNavigate';

import { useNotifications } from '../hooks/useNotifications';
import { BADGE_MAX_FONT_SCALE, useStyles } from '../styles/NotificationBell.styles';

const MAX_BADGE_COUNT = 99;

export function NotificationBell(): ReactElement {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const navigate = useGuardedNavigate();
  const { unreadCount } = useNotifications();

  return (
    <View>
      <IconButton
        icon="notifications-none"
        color="heading"
        label={unreadCount > 0 ? t('bellLabel', { count: unreadCount }) : t('title')}
        onPress={() => navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="chip" color="onAccent" maxFontSizeMultiplier={BADGE_MAX_FONT_SCALE}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}
