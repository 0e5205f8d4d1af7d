import type { ReactElement } from 'react';

import type { SingleChoiceProps } from './Option';
import { Pill } from './Pill';
import { PillRow } from './PillRow';

export interface PillGroupProps<Value> extends SingleChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
}

export function PillGroup<Value>({
  label,
  options,
  value,
  onChange,
}: PillGroupProps<Value>): ReactElement {
  return (
    <PillRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Pill
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          isActive={option.value === value}
          label={option.label}
          icon={option.icon}
          onPress={() => onChange(option.value)}
        />
      ))}
    </PillRow>
  );
}
