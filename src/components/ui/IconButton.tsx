import type { ReactElement } from 'react';

import type { ColorName } from '@/src/constants/theme';

import { AppPressable } from './AppPressable';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { useStyles } from './styles/IconButton.styles';

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorName;
  /** Draws a white icon on a dark circle, legible over any photo. */
  isOnMedia?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'body',
  isOnMedia = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isOnMedia && styles.onMedia, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={isOnMedia ? 'onMedia' : color} size={24} />
    </AppPressable>
  );
}
