export type MapGateway = object;
