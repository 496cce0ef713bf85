import { type ReactNode, useId } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Circle, Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';

import { Text } from '@/components/common';
import type { MapPin } from '@/gateways/map';
import { useTheme } from '@/theme/useTheme';

const MIN_CELL_PIXELS = 48;
const PIN_PATH = 'M12 31C12 31 1 19.5 1 12a11 11 0 0 1 22 0c0 7.5-11 19-11 19z';

export interface Point {
  x: number;
  y: number;
}

interface DistanceGridProps {
  origin: Point;
  pixelsPerMeter: number;
  bottomInset: number;
}

export function DistanceGrid({
  origin,
  pixelsPerMeter,
  bottomInset,
}: DistanceGridProps): ReactNode {
  const { colors, hues } = useTheme();
  const patternId = useId();
  const minCellM = MIN_CELL_PIXELS / pixelsPerMeter;
  const magnitude = 10 ** Math.floor(Math.log10(minCellM));
  const cellM = magnitude * ([1, 2, 5].find((step) => step * magnitude >= minCellM) ?? 10);
  const size = cellM * pixelsPerMeter;
  return (
    <>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            {...origin}
            width={size}
            height={size}
            patternUnits="userSpaceOnUse"
          >
            <Rect width={size} height={size} fill={hues.slate.tint} stroke={colors.borderStrong} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      <View
        style={[
          styles.scale,
          { width: size, bottom: Math.max(bottomInset, 12), borderColor: colors.textSecondary },
        ]}
      >
        <Text variant="caption" color="textSecondary" selectable={false}>
          {cellM < 1000 ? `${cellM} m` : `${cellM / 1000} km`}
        </Text>
      </View>
    </>
  );
}

export function PositionMarker({ x, y, radius }: Point & { radius: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" style={styles.overlay}>
      <Circle cx={x} cy={y} r={Math.max(radius, 18)} fill={colors.primary} opacity={0.2} />
      <Circle cx={x} cy={y} r={7} fill={colors.primary} stroke={colors.onFill} strokeWidth={3} />
    </Svg>
  );
}

interface PinMarkerProps extends Point {
  pin: MapPin;
  onSelect?(pinId: string): void;
}

export function PinMarker({ x, y, pin, onSelect }: PinMarkerProps): ReactNode {
  const { colors, hues } = useTheme();
  const [width, height] = pin.isSelected ? [36, 48] : [27, 36];
  const zIndex = pin.isSelected ? 1 : 0;
  return (
    <Pressable
      role="button"
      aria-label={`Pin: ${pin.label}`}
      onPress={() => onSelect?.(pin.id)}
      style={{ position: 'absolute', left: x - width / 2, top: y - height, zIndex }}
    >
      <Svg width={width} height={height} viewBox="0 0 24 32">
        <Path d={PIN_PATH} fill={hues[pin.hue].fill} stroke={colors.surface} strokeWidth={1.5} />
        <Circle cx={12} cy={12} r={4} fill={colors.surface} />
      </Svg>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
  scale: { position: 'absolute', start: 16, borderBottomWidth: 2 },
});
