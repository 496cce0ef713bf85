import type { TextStyle } from 'react-native';

import { FONT_FAMILIES, type FontWeight, TEXT_VARIANTS, type TextVariant } from './tokens';

// Inter lacks these languages' scripts, and fallback glyphs ignore the weight in a family's name.
const SYSTEM_FONT_LOCALE_PATTERN = /^(ar|hi|ja|zh)\b/;
const SYSTEM_FONT_WEIGHTS = { medium: '400', semibold: '600', heavy: '700' } as const;
// Leaves room for the marks above and below Arabic and Devanagari letters.
const SYSTEM_LINE_HEIGHT_RATIO = 1.5;

export function getFontStyle(
  locale: string,
  variant: TextVariant,
  weight: FontWeight = TEXT_VARIANTS[variant].weight,
): TextStyle {
  const { fontSize, lineHeight, letterSpacing } = TEXT_VARIANTS[variant];
  if (!SYSTEM_FONT_LOCALE_PATTERN.test(locale))
    return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight, letterSpacing };
  return {
    fontFamily: 'System',
    fontWeight: SYSTEM_FONT_WEIGHTS[weight],
    fontSize,
    lineHeight: Math.round(fontSize * SYSTEM_LINE_HEIGHT_RATIO),
    letterSpacing: 0,
  };
}
