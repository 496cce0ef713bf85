import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { type Slice, sumCounts } from '@/domain/reports';
import { useFormat } from '@/hooks/useFormat';
import type { Hue } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Column, Dot, Row, Text } from '../common';

const SIZE = 136;
const RING_WIDTH = 23;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 3;
const MIN_LEGEND_WIDTH = 150;

export interface ChartSlice extends Slice {
  label: string;
  hue: Hue;
  /** A breakdown of `count`, shown only in the table. */
  parts?: { label: string; count: number }[];
}

/** A ring with its total in the center, and a legend that gives each count. */
export function PieChart({ slices, unit }: { slices: ChartSlice[]; unit: string }): ReactNode {
  const { hues } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { formatNumber } = useFormat();
  return (
    <Row wrap gap={20} justify="center">
      <View>
        <Svg width={SIZE} height={SIZE} aria-hidden>
          {slices.map(({ key, hue, share, offset }) => (
            <Circle
              key={key}
              cx={CENTER}
              cy={CENTER}
              r={RADIUS}
              fill="none"
              stroke={hues[hue].fill}
              strokeWidth={RING_WIDTH}
              strokeDasharray={share < 1 ? [getArcLength(share), CIRCUMFERENCE] : undefined}
              transform={`rotate(${offset * 360 - 90} ${CENTER} ${CENTER})`}
            />
          ))}
        </Svg>
        <Column accessible align="center" justify="center" style={styles.total}>
          <Text
            variant="title"
            isNumeric
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
          >
            {formatNumber(sumCounts(slices))}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {unit}
          </Text>
        </Column>
      </View>
      <Column
        role="list"
        gap={slices.length > 5 ? 6 : 10}
        style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_LEGEND_WIDTH * fontScale }}
      >
        {slices.map(({ key, hue, label, count }) => (
          <Row
            key={key}
            accessible
            role="listitem"
            aria-label={`${label}: ${formatNumber(count)}`}
            gap={8}
          >
            <Dot hue={hue} size={10} />
            <Text color="textSecondary" fill>
              {label}
            </Text>
            <Text weight="semibold" isNumeric>
              {formatNumber(count)}
            </Text>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

/** A slice narrower than the gap keeps half its length, so that it stays visible. */
function getArcLength(share: number): number {
  const length = share * CIRCUMFERENCE;
  return Math.max(length - GAP_LENGTH, length / 2);
}

const styles = StyleSheet.create({
  total: { position: 'absolute', top: 0, bottom: 0, start: RING_WIDTH, end: RING_WIDTH },
});
