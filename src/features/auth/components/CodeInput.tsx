import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';

import { AppText, Row } from '@/src/components/ui';
import { usePalette } from '@/src/context/PaletteContext';

import { CODE_LENGTH, normalizeCode } from '../rules/signInCode';
import { useStyles } from '../styles/CodeInput.styles';

interface CodeInputProps {
  label: string;
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** Six cells under one transparent input, so that paste, autofill and screen readers work. */
export function CodeInput({ label, code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : -1;

  return (
    <View>
      <Row aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === activeIndex && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <AppText variant="title">{code[index]}</AppText>
          </View>
        ))}
      </Row>
      {/* No `maxLength`: it would truncate a pasted `012 345` before the space is removed. */}
      <TextInput
        aria-label={label}
        value={code}
        onChangeText={(text) => onChange(normalizeCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        selectionColor={palette.transparent}
        style={styles.input}
      />
    </View>
  );
}
