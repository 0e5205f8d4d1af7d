import type { ComponentProps, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useStyles } from './styles/Screen.styles';
import { useContentStyle } from './useContentStyle';

// Leaves room for the focused field's error between the caret and the keyboard.
const KEYBOARD_OFFSET = 72;

/** A page that keeps the focused field above the keyboard. */
export function FormScreen({
  contentContainerStyle,
  ...scrollProps
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={styles.screen}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      {...scrollProps}
    />
  );
}
