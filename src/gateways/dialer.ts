export interface DialerGateway {
  /** Hands `phone` to the phone's dialer, and resolves when the user returns to the app. */
  placeCall(phone: string): Promise<void>;
}
