export interface RealtimeGateway {
  /** Opens the socket, which reconnects automatically. Returns a function that closes it. */
  connect(token: string): () => void;
  /** The `connect` event fires on every reconnection too. Returns the unsubscriber. */
  subscribeToEvent(eventName: string, listener: (payload: unknown) => void): () => void;
  /** Resolves with the acknowledgement from the server. */
  emitEvent(eventName: string, ...args: string[]): Promise<unknown>;
}
