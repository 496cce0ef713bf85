import type { GeocodePrecision } from './apiTypes';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  accuracyM: number;
}

/** A map viewport: its center, and its height and width in degrees. */
export interface Region extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface ContactLocation {
  address: string | null;
  city: string | null;
  lat: number | null;
  lng: number | null;
  geocodePrecision: GeocodePrecision | null;
}

export const EARTH_RADIUS_M = 6_371_000;
const MIN_REGION_DEGREES = 0.008;
const REGION_MARGIN_FACTOR = 1.5;
const REGION_DEGREES_BY_PRECISION: Partial<Record<GeocodePrecision, number>> = {
  postal: 0.06,
  city: 0.2,
};

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the equivalent of `degrees` between -180 and 180. */
export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** Returns the haversine distance. */
export function calculateDistanceM(first: Coordinates, second: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(second.lat - first.lat) / 2) ** 2 +
    Math.cos(convertToRadians(first.lat)) *
      Math.cos(convertToRadians(second.lat)) *
      Math.sin(convertToRadians(second.lng - first.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns a region that contains `anchor` and `points`, with a margin. */
export function fitRegion(anchor: Coordinates, points: readonly Coordinates[] = []): Region {
  const lats = [anchor.lat, ...points.map((point) => point.lat)];
  // Offsets from the anchor keep a region that crosses the 180th meridian contiguous.
  const lngOffsets = [0, ...points.map((point) => wrapLongitude(point.lng - anchor.lng))];
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngOffsets), Math.max(...lngOffsets)];
  return {
    lat: (south + north) / 2,
    lng: wrapLongitude(anchor.lng + (west + east) / 2),
    latDelta: addMargin(north - south, 170),
    lngDelta: addMargin(east - west, 350),
  };
}

/** Returns a region that is wider for a less precise pin. */
export function getPinRegion(pin: Coordinates, precision: GeocodePrecision | null): Region {
  const degrees = (precision && REGION_DEGREES_BY_PRECISION[precision]) ?? MIN_REGION_DEGREES;
  return { ...pin, latDelta: degrees, lngDelta: degrees };
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function getCoordinates({ lat, lng }: ContactLocation): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function isPinApproximate({ geocodePrecision }: ContactLocation): boolean {
  return ['street', 'postal', 'city'].includes(geocodePrecision ?? '');
}

/** Returns the address followed by the city, unless the address already names it. */
export function getAddressText({ address, city }: ContactLocation): string {
  if (!address || !city) return address || city || '';
  // The first line is the street, which can contain the city's name: "12 Austin Ave".
  const locality = address.toLowerCase().replace(/^[^,\n]*/, '');
  const isCityNamed =
    locality.includes(city.toLowerCase()) || address.toLowerCase().endsWith(city.toLowerCase());
  return isCityNamed ? address : `${address}, ${city}`;
}

/** The maps app resolves a street address more precisely than the bundled data does. */
export function getDirectionsDestination(contact: ContactLocation): string {
  const coordinates = getCoordinates(contact);
  const isPinOnly = !contact.address && contact.geocodePrecision === 'exact';
  return coordinates && isPinOnly ? formatCoordinates(coordinates) : getAddressText(contact);
}

function addMargin(degrees: number, maxDegrees: number): number {
  return Math.min(Math.max(degrees * REGION_MARGIN_FACTOR, MIN_REGION_DEGREES), maxDegrees);
}
