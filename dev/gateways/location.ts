import type { LocationGateway } from '@/gateways/location';

export const fakeLocation: LocationGateway = {};
