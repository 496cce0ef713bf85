import type { PushGateway, PushMessage } from '../push';
import type { RealtimeGateway } from '../realtime';

export function createSocketPush(realtime: RealtimeGateway): PushGateway {
  // The server repeats a message on each registration until it is acknowledged.
  const receivedIds = new Set<string>();

  function sendEvent(eventName: string, ...args: string[]): void {
    // A disconnection rejects the event, and the next registration compensates for it.
    realtime.emitEvent(eventName, ...args).catch(() => undefined);
  }

  return {
    register: async () => String(await realtime.emitEvent('push:register')),
    onMessage(listener) {
      const unsubscribers = [
        realtime.subscribeToEvent('connect', () => sendEvent('push:register')),
        realtime.subscribeToEvent('push', (payload) => {
          const message = payload as PushMessage;
          if (!receivedIds.has(message.id)) listener(message);
          receivedIds.add(message.id);
          sendEvent('push:acknowledge', message.id);
        }),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
