import { type AxiosAdapter, AxiosError, getAdapter } from 'axios';

import type { HttpConfig, NetworkGateway } from '@/gateways/network';

import { setOffline, useDeviceStore } from '../deviceStore';

export const fakeNetwork: NetworkGateway = {
  subscribeToConnectivity(listener) {
    listener(!useDeviceStore.getState().isOffline);
    return useDeviceStore.subscribe((state) => listener(!state.isOffline));
  },
};

/** Sends requests through `adapter`, and fails them while the simulated phone is offline. */
export function createHttpConfig(baseURL: string, adapter: AxiosAdapter | 'xhr'): HttpConfig {
  return {
    baseURL,
    adapter: (config) =>
      useDeviceStore.getState().isOffline
        ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))
        : getAdapter(adapter)(config),
  };
}

export function followBrowserConnectivity(): void {
  addEventListener('offline', () => setOffline(true));
  addEventListener('online', () => setOffline(false));
}
