import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/theme/tokens';
import { createStyles } from '@/theme/useTheme';

import { Text } from './Text';
import { useIsScreenNarrow } from './useIsScreenNarrow';

interface StatTileProps {
  label: string;
  value: string;
  isOnHeader?: boolean;
}

/** A figure above its label. Tiles share a wrapping `Row`. */
export function StatTile({ label, value, isOnHeader }: StatTileProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsScreenNarrow();
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.tile, isNarrow && styles.narrow, isOnHeader && styles.onHeader]}
    >
      <Text
        variant={isNarrow ? 'heading' : 'title'}
        color={isOnHeader ? 'onHeader' : 'textPrimary'}
        isNumeric
      >
        {value}
      </Text>
      <Text
        variant={isNarrow ? 'caption' : 'secondary'}
        color={isOnHeader ? 'onHeaderSecondary' : 'textSecondary'}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  narrow: { paddingHorizontal: 8 },
  onHeader: { borderColor: colors.headerControlBorder, backgroundColor: colors.headerControl },
}));
