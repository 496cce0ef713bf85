import type { CreateAxiosDefaults } from 'axios';

export type HttpConfig = CreateAxiosDefaults & { baseURL: string };

export interface NetworkGateway {
  /** Calls `listener` with the current connectivity and on each change. Returns the unsubscriber. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}
