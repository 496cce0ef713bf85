import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '@/gateways/map';
import { useGateways } from '@/hooks/useGateways';
import { useSyncStatus } from '@/hooks/useSync';
import { GUTTER } from '@/theme/tokens';
import { createStyles } from '@/theme/useTheme';

import { useBottomPadding } from '../common';

const LOAD_TIMEOUT_MS = 10_000;
// Clears a one-line overlay, and the height of a pin above its coordinates.
const TOP_INSET = 80;

interface PinMapProps extends Omit<MapViewProps, 'topInset' | 'bottomInset' | 'onLoad'> {
  /** Shown instead of the map for as long as the map cannot load. */
  fallback: ReactNode;
  topOverlay?: ReactNode;
  bottomOverlay?: ReactNode;
}

/** A map that fills its parent. */
export function PinMap({
  fallback,
  topOverlay,
  bottomOverlay,
  ...mapProps
}: PinMapProps): ReactNode {
  const styles = useStyles();
  const { isAvailable, MapView } = useGateways().map;
  const isOnline = useSyncStatus((status) => status.isOnline);
  const paddingBottom = useBottomPadding();
  const [bottomInset, setBottomInset] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const handleLoad = useCallback(() => setIsLoaded(true), []);
  const hasFailed = !isLoaded && (!isAvailable || !isOnline || hasTimedOut);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      {/* The map stays mounted beneath the fallback, so it appears if its tiles arrive later. */}
      <View aria-hidden={hasFailed} style={styles.container}>
        {isAvailable && (
          <MapView
            {...mapProps}
            topInset={topOverlay ? TOP_INSET : 0}
            bottomInset={bottomInset}
            onLoad={handleLoad}
          />
        )}
      </View>
      {hasFailed && <View style={styles.fallback}>{fallback}</View>}
      {!hasFailed && topOverlay && <View style={[styles.overlay, { top: 0 }]}>{topOverlay}</View>}
      {!hasFailed && bottomOverlay && (
        <View
          style={[styles.overlay, { bottom: 0, paddingBottom }]}
          onLayout={(event) => setBottomInset(event.nativeEvent.layout.height)}
        >
          {bottomOverlay}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  fallback: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  overlay: {
    position: 'absolute',
    start: 0,
    end: 0,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    pointerEvents: 'box-none',
  },
}));
