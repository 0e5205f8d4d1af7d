import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import type { Tone } from '@/src/constants/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Chevron } from './Chevron';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Stack';
import { useStyles } from './styles/ListRow.styles';

interface ListRowProps extends AccessibilityProps {
  title: string;
  description?: string;
  maxDescriptionLines?: number;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. It can hold a control only in a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  maxDescriptionLines,
  icon,
  tone = 'accent',
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && <IconCircle icon={icon} tone={tone} size="small" />}
      <Column gap="xxs" isFlexible>
        <AppText variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'heading'}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="caption" numberOfLines={maxDescriptionLines}>
            {description}
          </AppText>
        ) : null}
      </Column>
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <AppPressable
      aria-label={description ? `${title}, ${description}` : title}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
      {trailing === undefined ? <Chevron /> : trailing}
    </AppPressable>
  );
}
