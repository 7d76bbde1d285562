import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '../theme';
import type { ColorName } from '../tokens';
import { textVariants, type TextVariant } from '../typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** For text in a box that cannot grow, such as a tab, a figure or a map overlay. */
export const COMPACT_FONT_SCALE = 1.3;

export function Text({ variant = 'body', color = 'textPrimary', style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[textVariants[variant], { color: colors[color] }, style]}
    />
  );
}
