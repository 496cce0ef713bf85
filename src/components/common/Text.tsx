import { Text as GluestackText } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';

import {
  type ColorName,
  FONT_FAMILIES,
  type FontWeight,
  type Hue,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/theme/tokens';
import { useColor } from '@/theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName | Hue;
  align?: 'center';
  /** Tabular figures, for amounts and counters. */
  isNumeric?: boolean;
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'textPrimary',
  align,
  isNumeric,
  fill,
  style,
  ...props
}: TextProps): ReactNode {
  const { weight: defaultWeight, ...metrics } = TEXT_VARIANTS[variant];
  const baseStyle: TextStyle = {
    ...metrics,
    fontFamily: FONT_FAMILIES[weight ?? defaultWeight],
    color: useColor(color),
    // React Native mirrors 'left' in a right-to-left layout, whatever the script of the text.
    textAlign: align ?? 'left',
    fontVariant: isNumeric ? ['tabular-nums'] : undefined,
    ...(fill ? { flex: 1 } : { flexShrink: 1 }),
  };
  return <GluestackText maxFontSizeMultiplier={2} {...props} style={[baseStyle, style]} />;
}
