import type { PushGateway, PushMessage } from '@/gateways/push';

type Listener = (message: PushMessage) => void;

/** Emits test messages, and relays those of `upstream` when the dev entry sets it. */
export class FakePushGateway implements PushGateway {
  upstream: PushGateway | null = null;
  private readonly listeners = new Set<Listener>();

  async register(): Promise<string> {
    return this.upstream?.register() ?? 'fake-push-token';
  }

  onMessage(listener: Listener): () => void {
    const unsubscribeUpstream = this.upstream?.onMessage(listener);
    this.listeners.add(listener);
    return () => {
      unsubscribeUpstream?.();
      this.listeners.delete(listener);
    };
  }

  emitMessage(fields: Partial<PushMessage> & Pick<PushMessage, 'kind'>): void {
    const message = { id: crypto.randomUUID(), recordId: null, recordCount: 1, ...fields };
    this.listeners.forEach((listener) => listener(message));
  }
}

export const fakePush = new FakePushGateway();
