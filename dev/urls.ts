const PORT_OFFSETS = { api: 0, app: 1, standIns: 3 };

export type DevService = keyof typeof PORT_OFFSETS;

export function getPort(service: DevService, portBase: number): number {
  return portBase + PORT_OFFSETS[service];
}

/** In the browser, `portBase` defaults to the one that the app itself is served with. */
export function getUrl(
  service: DevService,
  portBase: number = Number(location.port) - PORT_OFFSETS.app,
): string {
  return `http://localhost:${getPort(service, portBase)}`;
}
