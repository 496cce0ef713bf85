import type { TFunction } from 'i18next';

import type { ApiRecord } from '@/domain/apiTypes';
import { formatCoordinates } from '@/domain/geo';

type CheckInLocation = Pick<
  ApiRecord<'checkIn'>,
  'lat' | 'lng' | 'address' | 'isAddressApproximate'
>;

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const IMPERIAL_COUNTRIES = ['US', 'GB'];

/** The street address, or else "Near <town>", or else the coordinates. */
export function formatCheckInAddress(t: TFunction, checkIn: CheckInLocation): string {
  const { address, isAddressApproximate } = checkIn;
  if (!address) return formatCoordinates(checkIn);
  return isAddressApproximate ? t('checkIns.near', { town: address }) : address;
}

/** Formats `meters` in the units of road signs in `country`. */
export function formatDistance(t: TFunction, meters: number, country: string): string {
  if (IMPERIAL_COUNTRIES.includes(country)) {
    const feet = roundDistance(meters / METERS_PER_FOOT);
    if (feet < 1000) return t('distances.feet', { value: Math.round(feet) });
    return t('distances.miles', { value: roundDistance(meters / METERS_PER_MILE) });
  }
  if (roundDistance(meters) < 1000) return t('distances.meters', { value: Math.round(meters) });
  return t('distances.kilometers', { value: roundDistance(meters / 1000) });
}

export function formatAccuracy(t: TFunction, accuracyM: number, country: string): string {
  return t('checkIns.accuracy', { distance: formatDistance(t, accuracyM, country) });
}

function roundDistance(value: number): number {
  return Number(value.toFixed(value < 10 ? 1 : 0));
}
