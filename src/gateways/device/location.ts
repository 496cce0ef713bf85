import type { LocationGateway } from '../location';

export const deviceLocation: LocationGateway = {};
