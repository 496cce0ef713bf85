import type { MapGateway } from '../map';

export const deviceMap: MapGateway = {};
