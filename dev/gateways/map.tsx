import type { MapGateway } from '@/gateways/map';

export const fakeMap: MapGateway = {};
