import type { ReactElement } from 'react';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useStyles } from './styles/Checkbox.styles';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'check-box' : 'check-box-outline-blank'}
        color={isChecked ? 'accent' : 'inputBorder'}
        size={28}
      />
      <AppText color="heading">{label}</AppText>
    </AppPressable>
  );
}
