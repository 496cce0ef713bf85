import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { Card, IconButton } from '@/components/common';
import { convertToRadians, type Coordinates, EARTH_RADIUS_M, wrapLongitude } from '@/domain/geo';
import type { MapGateway, MapViewProps } from '@/gateways/map';
import { showToast } from '@/hooks/toast';

import { useDeviceStore } from '../deviceStore';
import { DistanceGrid, PinMarker, type Point, PositionMarker } from './mapShapes';

const METERS_PER_DEGREE = EARTH_RADIUS_M * convertToRadians(1);
const INITIAL_CAMERA = { x: 0, y: 0, zoom: 1 };

/** Draws pins to scale on a distance grid. Like the real map, it does not load offline. */
function FakeMapView(props: MapViewProps): ReactNode {
  const { onLoad, region } = props;
  const isOffline = useDeviceStore((state) => state.isOffline);
  const [size, setSize] = useState({ width: 390, height: 600 });

  useEffect(() => {
    if (!isOffline) onLoad();
  }, [isOffline, onLoad]);

  return (
    <View style={styles.map} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Viewport key={JSON.stringify(region)} {...props} width={size.width} height={size.height} />
    </View>
  );
}

function Viewport(props: MapViewProps & { width: number; height: number }): ReactNode {
  const { region, pins, position, topInset = 0, bottomInset = 0, isStatic, width, height } = props;
  const [camera, setCamera] = useState(INITIAL_CAMERA);
  const dragOrigin = useRef<Point>({ x: 0, y: 0 });
  const visibleHeight = Math.max(height - topInset - bottomInset, 1);
  const lngScale = Math.cos(convertToRadians(region.lat));
  const pixelsPerDegree =
    camera.zoom *
    Math.min(visibleHeight / region.latDelta, Math.max(width, 1) / (region.lngDelta * lngScale));
  const pixelsPerMeter = pixelsPerDegree / METERS_PER_DEGREE;

  function projectPoint({ lat, lng }: Coordinates): Point {
    return {
      x: width / 2 + camera.x + wrapLongitude(lng - region.lng) * lngScale * pixelsPerDegree,
      y: topInset + visibleHeight / 2 + camera.y - (lat - region.lat) * pixelsPerDegree,
    };
  }

  function startDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    dragOrigin.current = { x: pageX - camera.x, y: pageY - camera.y };
  }

  function continueDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    setCamera({ ...camera, x: pageX - dragOrigin.current.x, y: pageY - dragOrigin.current.y });
  }

  function multiplyZoom(factor: number): void {
    setCamera({ x: camera.x * factor, y: camera.y * factor, zoom: camera.zoom * factor });
  }

  return (
    <>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => !isStatic}
        onResponderGrant={startDrag}
        onResponderMove={continueDrag}
      >
        <DistanceGrid
          origin={projectPoint(region)}
          pixelsPerMeter={pixelsPerMeter}
          bottomInset={bottomInset}
        />
      </View>
      {position && (
        <PositionMarker {...projectPoint(position)} radius={position.accuracyM * pixelsPerMeter} />
      )}
      {pins.map((pin) => (
        <PinMarker key={pin.id} {...projectPoint(pin)} pin={pin} onSelect={props.onSelectPin} />
      ))}
      {!isStatic && (
        <Card padding={0} gap={0} style={[styles.zoomControls, { bottom: bottomInset }]}>
          <IconButton icon="add" label="Zoom in" onPress={() => multiplyZoom(2)} />
          <IconButton icon="remove" label="Zoom out" onPress={() => multiplyZoom(0.5)} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  zoomControls: { position: 'absolute', end: 16, zIndex: 2 },
});

export const fakeMap: MapGateway = {
  isAvailable: true,
  MapView: FakeMapView,
  openDirections: async (destination) => showToast('info', `Maps app: ${destination}`),
};
