import { useState, type ReactElement } from 'react';

import type { IconName } from './Icon';
import type { SingleChoiceProps } from './Option';
import { OptionSheet } from './OptionSheet';
import { Pill } from './Pill';

interface SelectPillProps<Value> extends SingleChoiceProps<Value> {
  /** The filter's name. The pill shows it while `value` is undefined, which means no filter. */
  label: string;
  icon?: IconName;
}

/** A filter that opens its options in a sheet. */
export function SelectPill<Value>({
  label,
  icon,
  options,
  value,
  onChange,
}: SelectPillProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedLabel =
    value === undefined
      ? undefined
      : (options.find((option) => option.value === value)?.label ?? String(value));
  return (
    <>
      <Pill
        aria-label={selectedLabel ? `${label}: ${selectedLabel}` : label}
        label={selectedLabel ?? label}
        icon={icon}
        trailingIcon="expand-more"
        isActive={selectedLabel !== undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
