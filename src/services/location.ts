import { AppError } from '@/domain/errors';
import type { Position } from '@/domain/geo';
import type { LocationGateway } from '@/gateways/location';

export const POSITION_TIMEOUT_MS = 20_000;

/** The timeout starts after the permission prompt is answered. */
export async function getCurrentPosition(location: LocationGateway): Promise<Position> {
  if (!(await location.requestPermission())) {
    throw new AppError('location_denied', 'The foreground location permission is denied');
  }
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('location_timeout', `No fix in timeoutMs=${POSITION_TIMEOUT_MS}`)),
      POSITION_TIMEOUT_MS,
    );
    location
      .getPosition()
      .then(resolve, (error) => reject(new AppError('location_unavailable', String(error))))
      .finally(() => clearTimeout(timer));
  });
}
