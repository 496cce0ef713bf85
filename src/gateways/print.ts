export type PrintGateway = object;
