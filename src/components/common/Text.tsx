import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { i18n } from '@/i18n';
import { markTextDirection } from '@/i18n/bidi';
import type { ColorName, FontWeight, Hue, TextVariant } from '@/theme/tokens';
import { getFontStyle } from '@/theme/typography';
import { useColor } from '@/theme/useTheme';

// Text that is already large grows less, as the platforms' own titles do.
const MAX_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = { display: 1.4, title: 1.5 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName | Hue;
  align?: 'center';
  /** Tabular figures, for amounts and counters. */
  isNumeric?: boolean;
  /** Takes its direction from its first letter, as a message does, instead of from the language. */
  hasOwnDirection?: boolean;
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'textPrimary',
  align,
  isNumeric,
  hasOwnDirection,
  fill,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const baseStyle: TextStyle = {
    ...getFontStyle(i18n.language, variant, weight),
    color: useColor(color),
    // React Native mirrors 'left' in a right-to-left layout, whatever the script of the text.
    textAlign: align ?? 'left',
    fontVariant: isNumeric ? ['tabular-nums'] : undefined,
    minWidth: 0,
    ...(fill ? { flex: 1 } : { flexShrink: 1 }),
  };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? 2}
      {...props}
      style={[baseStyle, style]}
    >
      {typeof children === 'string' && !hasOwnDirection ? markTextDirection(children) : children}
    </NativeText>
  );
}
