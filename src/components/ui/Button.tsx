import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/src/constants/theme';
import { usePalette } from '@/src/context/PaletteContext';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useStyles } from './styles/Button.styles';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  text: 'accent',
  danger: 'onAccent',
  dangerOutline: 'danger',
} satisfies Record<string, ColorName>;

/** A labelled command that a component renders as a button. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** 44 points high instead of 52, for a button inside a card. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const palette = usePalette();
  const color = isDisabled ? 'neutral' : LABEL_COLORS[variant];
  return (
    <AppPressable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isTextLarge && styles.narrowPadding,
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isLoading && !isTextLarge && <Icon name={icon} color={color} size={20} />}
      <AppText variant="bodyStrong" color={color} align="center">
        {label}
      </AppText>
    </AppPressable>
  );
}
