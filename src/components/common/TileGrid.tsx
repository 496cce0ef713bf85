import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GUTTER, type Hue } from '@/theme/tokens';

import { Card } from './Card';
import { type IconName, IconTile } from './Icon';
import { Text } from './Text';

const MIN_TILE_WIDTH = 72;

export interface Tile {
  label: string;
  icon: IconName;
  hue: Hue;
  onPress(): void;
}

export function TileGrid({
  tiles,
  maxColumnCount = 4,
}: {
  tiles: Tile[];
  maxColumnCount?: number;
}): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor((width - 2 * GUTTER) / (MIN_TILE_WIDTH * fontScale));
  const columnCount = Math.max(2, Math.min(maxColumnCount, fittingColumnCount));
  const hasSingleTileRow = tiles.length % columnCount === 1;
  const cellWidth = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, icon, hue, onPress }, index) => {
        const isWide = hasSingleTileRow && index === tiles.length - 1;
        return (
          <View key={label} style={[styles.cell, { width: isWide ? '100%' : cellWidth }]}>
            <Card
              padding={2}
              gap={8}
              style={[styles.tile, isWide && styles.wideTile]}
              onPress={onPress}
            >
              <IconTile icon={icon} hue={hue} />
              <Text variant="caption" weight="semibold" align="center">
                {label}
              </Text>
            </Card>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { padding: 4 },
  tile: { flexGrow: 1, alignItems: 'center', paddingTop: 12, paddingBottom: 12 },
  wideTile: { flexDirection: 'row', justifyContent: 'center', paddingTop: 8, paddingBottom: 8 },
});
