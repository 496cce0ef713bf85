import type { LocationGateway } from '@/gateways/location';

import { isPermissionDenied } from '../deviceStore';

/** The demo company's office in Austin. */
export const FAKE_POSITION = { lat: 30.26841, lng: -97.74298, accuracyM: 12 };

export const fakeLocation: LocationGateway = {
  requestPermission: async () => !isPermissionDenied('location'),
  isReady: async () => !isPermissionDenied('location'),
  getPosition: async () => FAKE_POSITION,
};
