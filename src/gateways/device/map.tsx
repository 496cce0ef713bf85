import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, {
  Circle,
  type LatLng,
  Marker,
  type Region as NativeRegion,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinates, Region } from '@/domain/geo';
import { useTheme } from '@/theme/useTheme';

import type { MapGateway, MapViewProps } from '../map';

const ANIMATION_DURATION_MS = 250;
const DIRECTIONS_URL_PREFIX =
  Platform.OS === 'ios'
    ? 'https://maps.apple.com/?daddr='
    : 'https://www.google.com/maps/dir/?api=1&destination=';

function convertCoordinates({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertRegion({ latDelta, lngDelta, ...center }: Region): NativeRegion {
  return { ...convertCoordinates(center), latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function GoogleMapView({
  region,
  pins,
  position,
  topInset = 0,
  bottomInset = 0,
  isStatic,
  onSelectPin,
  onLoad,
}: MapViewProps): ReactNode {
  const { colorScheme, hues } = useTheme();
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const durationMs = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  const { lat, lng, latDelta, lngDelta } = region;

  useEffect(() => {
    const nativeRegion = convertRegion({ lat, lng, latDelta, lngDelta });
    if (isReady) mapRef.current?.animateToRegion(nativeRegion, durationMs);
  }, [isReady, lat, lng, latDelta, lngDelta, durationMs]);

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={convertRegion(region)}
      userInterfaceStyle={colorScheme}
      // The padding keeps Google's logo visible, as its terms require.
      mapPadding={isReady ? { top: topInset, right: 0, bottom: bottomInset, left: 0 } : undefined}
      showsUserLocation={position !== undefined}
      showsMyLocationButton={false}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onLoad}
    >
      {position && isStatic && (
        <Circle
          center={convertCoordinates(position)}
          radius={position.accuracyM}
          fillColor={hues.blue.border}
          strokeColor={hues.blue.fill}
        />
      )}
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          accessibilityLabel={pin.label}
          coordinate={convertCoordinates(pin)}
          pinColor={hues[pin.hue].fill}
          zIndex={pin.isSelected ? 1 : 0}
          onPress={() => onSelectPin?.(pin.id)}
        />
      ))}
    </NativeMapView>
  );
}

export const deviceMap: MapGateway = {
  isAvailable: Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
  MapView: GoogleMapView,
  async openDirections(destination) {
    await openURL(DIRECTIONS_URL_PREFIX + encodeURIComponent(destination));
  },
};
