import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';

import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';

import { AppPressable } from './AppPressable';
import { useStyles } from './styles/Card.styles';

interface CardProps extends AccessibilityProps {
  children: ReactNode;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
  /** Removes the padding and gap, and clips the content to the corners. */
  isEdgeToEdge?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, isEdgeToEdge, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const paddedStyle = [styles.padded, isTextLarge && styles.narrowPadding];
  const cardStyle = [styles.card, isEdgeToEdge ? styles.edgeToEdge : paddedStyle, style];
  if (onPress) {
    return <AppPressable onPress={() => onPress()} style={cardStyle} {...viewProps} />;
  }
  return <View style={cardStyle} {...viewProps} />;
}
