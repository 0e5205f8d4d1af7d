import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { spacing } from '@/src/constants/theme';

import { useStyles } from './styles/Stack.styles';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
  /** Puts the first and the last child at opposite ends. */
  isSpread?: boolean;
}

export function Column({ gap = 'md', isFlexible, style, ...viewProps }: StackProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[{ gap: spacing[gap] }, isFlexible && styles.flexible, style]} {...viewProps} />
  );
}

export function Row({ isWrapping, isSpread, style, ...stackProps }: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <Column
      style={[styles.row, isWrapping && styles.wrapping, isSpread && styles.spread, style]}
      {...stackProps}
    />
  );
}
