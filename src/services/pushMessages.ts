import type { PushMessage } from '@/gateways/push';

import type { Session } from './session';

// The app shows one message at a time, for this long.
const DISPLAY_INTERVAL_MS = 5000;

/** Delivers messages after their records have synced. Waiting messages of one kind are merged. */
export function subscribeToPushMessages(
  { gateways, syncEngine }: Session,
  listener: (message: PushMessage) => void,
): () => void {
  const queue = new Map<PushMessage['kind'], PushMessage>();
  let isDelivering = false;

  async function deliverQueue(): Promise<void> {
    isDelivering = true;
    await syncEngine.syncNow();
    for (const [kind, message] of queue) {
      queue.delete(kind);
      listener(message);
      await new Promise((resolve) => setTimeout(resolve, DISPLAY_INTERVAL_MS));
    }
    isDelivering = false;
  }

  const unsubscribe = gateways.push.onMessage((message) => {
    const previous = queue.get(message.kind);
    const recordCount = message.recordCount + (previous?.recordCount ?? 0);
    queue.set(message.kind, previous ? { ...message, recordId: null, recordCount } : message);
    if (!isDelivering) void deliverQueue();
  });
  // The gateway registers again after a reconnection.
  gateways.push.register().catch(() => undefined);

  return () => {
    unsubscribe();
    queue.clear();
  };
}
