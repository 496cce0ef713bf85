import { Avatar as GluestackAvatar } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';

import { getInitials } from '@/domain/names';
import { getAvatarHue } from '@/theme/hues';
import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  recordId: string;
  name: string;
  size?: number;
  /** White on blue, for use on the header. */
  isSolid?: boolean;
}

export function Avatar({ recordId, name, size = 44, isSolid }: AvatarProps): ReactNode {
  const { colors, hues } = useTheme();
  const hue = getAvatarHue(recordId);
  const color = isSolid ? 'onFill' : hue;
  const initials = getInitials(name);
  const fontSize = Math.max(12, Math.round(size * 0.35));
  return (
    <GluestackAvatar
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        backgroundColor: isSolid ? colors.primary : hues[hue].tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {initials ? (
        <Text
          weight="heavy"
          color={color}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} color={color} />
      )}
    </GluestackAvatar>
  );
}
