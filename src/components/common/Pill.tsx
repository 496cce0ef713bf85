import { Badge } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { type Hue, RADII } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const PILL_STYLE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  flexShrink: 1,
  gap: 6,
  paddingHorizontal: 8,
  paddingVertical: 3,
  borderRadius: RADII.pill,
};

export function Dot({ hue, size = 6 }: { hue: Hue; size?: number }): ReactNode {
  const { hues } = useTheme();
  return (
    <View
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: hues[hue].fill }}
    />
  );
}

export function Pill({ label, hue }: { label: string; hue: Hue }): ReactNode {
  const { hues } = useTheme();
  return (
    <Badge style={[PILL_STYLE, { backgroundColor: hues[hue].tint }]}>
      <Dot hue={hue} />
      <Text variant="caption" weight="semibold" color={hue} numberOfLines={1}>
        {label}
      </Text>
    </Badge>
  );
}

export function HeaderPill({
  label,
  icon,
  trailingIcon,
}: {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Badge
      style={[
        PILL_STYLE,
        { backgroundColor: colors.headerPill, paddingHorizontal: 10, paddingVertical: 5 },
      ]}
    >
      {icon && <Icon name={icon} size={14} color="onHeader" />}
      <Text
        variant="secondary"
        weight="semibold"
        color="onHeader"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color="onHeader" />}
    </Badge>
  );
}

export function CountBadge({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Badge style={[PILL_STYLE, { backgroundColor: colors.onHeader, flexShrink: 0 }]}>
      <Text
        variant="secondary"
        weight="heavy"
        color="headerBackground"
        isNumeric
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </Badge>
  );
}
