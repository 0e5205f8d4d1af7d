import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { maxFontScales, typography, type ColorName, type TextVariant } from '@/src/constants/theme';
import { usePalette } from '@/src/context/PaletteContext';

const DEFAULT_COLORS: Record<TextVariant, ColorName> = {
  display: 'heading',
  title: 'heading',
  heading: 'heading',
  subheading: 'heading',
  article: 'body',
  body: 'body',
  bodyStrong: 'heading',
  label: 'heading',
  caption: 'secondary',
  chip: 'secondary',
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const textColor = palette[color ?? DEFAULT_COLORS[variant]];
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[typography[variant], { color: textColor, textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
