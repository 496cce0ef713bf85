import type { ReactNode } from 'react';

import { THEMES } from '@/theme/tokens';
import { ThemeContext } from '@/theme/useTheme';

import { IconTile, Text, type Tile, Touchable } from '../common';

/** A colored action in a detail header, which is dark in both themes. */
export function HeaderAction({ label, icon, hue, onPress }: Tile): ReactNode {
  return (
    <ThemeContext value={THEMES.dark}>
      <Touchable onPress={onPress} style={{ flex: 1, alignItems: 'center', gap: 4 }}>
        <IconTile icon={icon} hue={hue} size={48} />
        <Text
          variant="caption"
          weight="semibold"
          color="onHeaderSecondary"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      </Touchable>
    </ThemeContext>
  );
}
