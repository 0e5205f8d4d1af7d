import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/src/constants/theme';
import { usePalette } from '@/src/context/PaletteContext';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { useStyles } from './styles/Banner.styles';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'info-outline',
  info: 'info-outline',
  neutral: 'info-outline',
  success: 'check-circle-outline',
  warning: 'warning-amber',
  danger: 'error-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  /** A `warning` or `danger` banner is announced by the screen reader. */
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const backgroundColor = usePalette()[`${tone}Tint`];
  const isAlert = tone === 'warning' || tone === 'danger';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.banner, !isTextLarge && styles.horizontal, { backgroundColor }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} size={20} />
      <Column gap="xxs" isFlexible={!isTextLarge}>
        {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
        <AppText color="heading" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <AppPressable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="bodyStrong" color={tone}>
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </Column>
    </View>
  );
}
