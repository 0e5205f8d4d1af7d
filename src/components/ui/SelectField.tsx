import type { ReactElement } from 'react';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { useStyles } from './styles/Field.styles';

interface SelectFieldProps extends FieldProps {
  /** The text of the current selection. */
  value: string | undefined;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export function SelectField({
  value,
  placeholder,
  icon = 'expand-more',
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const styles = useStyles();
  const { label, error, hint } = fieldProps;
  return (
    <FieldFrame {...fieldProps}>
      <AppPressable
        aria-label={`${label}: ${value ?? placeholder}`}
        accessibilityHint={error ?? hint}
        onPress={() => onPress()}
        style={[styles.box, styles.select, Boolean(error) && styles.invalid]}
      >
        <AppText color={value === undefined ? 'secondary' : 'heading'} style={styles.selectText}>
          {value ?? placeholder}
        </AppText>
        <Icon name={icon} />
      </AppPressable>
    </FieldFrame>
  );
}
