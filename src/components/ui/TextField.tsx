import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, useWindowDimensions, type TextInputProps } from 'react-native';

import { usePalette } from '@/src/context/PaletteContext';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { getMultilineMinHeight, useStyles } from './styles/Field.styles';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** How many lines a `multiline` field shows while it is empty. */
  minLineCount?: number;
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  counter,
  minLineCount = 4,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const minHeight = getMultilineMinHeight(minLineCount, fontScale);
  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error} counter={counter}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={palette.secondary}
        cursorColor={palette.accent}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.box,
          styles.text,
          inputProps.multiline && [styles.multiline, { minHeight }],
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
    </FieldFrame>
  );
}
