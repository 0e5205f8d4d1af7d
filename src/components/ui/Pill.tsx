import type { ReactElement } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { sizes } from '@/src/constants/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { useStyles } from './styles/Pill.styles';

interface PillProps extends Action, AccessibilityProps {
  isActive?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** One filter. The touch target is taller than the drawn pill. */
export function Pill({
  label,
  onPress,
  isActive = false,
  icon,
  trailingIcon,
  ...accessibilityProps
}: PillProps): ReactElement {
  const styles = useStyles();
  const color = isActive ? 'onAccent' : 'body';
  return (
    <AppPressable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}
      {...accessibilityProps}
    >
      <View style={[styles.pill, isActive && styles.active]}>
        {icon && <Icon name={icon} color={color} size={sizes.iconSmall} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={sizes.iconSmall} />}
      </View>
    </AppPressable>
  );
}
