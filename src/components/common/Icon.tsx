import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';

import { type ColorName, type Hue, RADII } from '@/theme/tokens';
import { useColor, useTheme } from '@/theme/useTheme';

const DIRECTIONAL_ICON_PATTERN = /^(arrow|chevron)-(back|forward|undo)|^(log-out|send)/;

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName | Hue;
}

export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps): ReactNode {
  const isMirrored = I18nManager.isRTL && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Ionicons
      name={name}
      size={size}
      color={useColor(color)}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
      aria-hidden
    />
  );
}

/** An icon on a tint of its own hue. */
export function IconTile({
  icon,
  hue,
  size = 40,
}: {
  icon: IconName;
  hue: Hue;
  size?: number;
}): ReactNode {
  const { hues } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: Math.max(RADII.pill, size * 0.31),
        backgroundColor: hues[hue].tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={size / 2} color={hue} />
    </View>
  );
}
