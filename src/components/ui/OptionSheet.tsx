import type { ReactElement } from 'react';

import type { ModalProps } from './ModalLayer';
import type { Option } from './Option';
import { OptionList } from './OptionList';
import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

interface OptionSheetProps<Value> extends ModalProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A sheet that picks one option and closes. A long list gets a search field. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...modalProps
}: OptionSheetProps<Value>): ReactElement {
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    modalProps.onClose();
  }

  return (
    <Sheet hasOwnList isFullHeight={isSearchable} {...modalProps}>
      <OptionList
        options={options}
        value={value}
        isSearchable={isSearchable}
        onChange={selectValue}
      />
    </Sheet>
  );
}
