export interface PushMessage {
  id: string;
  kind: 'leads_assigned' | 'invoice_paid';
  /** The contact or invoice, if the message concerns exactly one. */
  recordId: string | null;
  recordCount: number;
}

export interface PushGateway {
  /** Starts delivery, beginning with missed messages. Resolves to the delivery token. */
  register(): Promise<string>;
  /** Returns the unsubscriber. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
