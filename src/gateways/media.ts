export type MediaGateway = object;
