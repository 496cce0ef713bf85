/**
 * - `returned`: the user left the app for the call and came back.
 * - `canceled`: the user declined the system's confirmation prompt.
 * - `unconfirmed`: the app never left the foreground, so a call may or may not have been placed.
 */
export type HandOffResult = 'returned' | 'canceled' | 'unconfirmed';

export interface DialerGateway {
  /** Hands `phone` to the phone's dialer. Rejects if the device cannot place calls. */
  placeCall(phone: string): Promise<HandOffResult>;
}
