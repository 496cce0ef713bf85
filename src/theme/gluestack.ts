import { gluestackUIConfig } from '@gluestack-ui/config';

import { FONT_FAMILIES, RADII, THEMES } from './tokens';

const { tokens } = gluestackUIConfig;

/** Omits gluestack's component themes: `components/common` styles its primitives from the tokens. */
export const gluestackConfig = {
  ...gluestackUIConfig,
  tokens: {
    ...tokens,
    colors: { ...tokens.colors, ...THEMES.light.colors },
    radii: { ...tokens.radii, ...RADII },
    fonts: { ...tokens.fonts, body: FONT_FAMILIES.medium, heading: FONT_FAMILIES.heavy },
  },
};
