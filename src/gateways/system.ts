export interface SystemGateway {
  createId(): string;
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Restarts the app if its layout direction differs from `isRightToLeft`. */
  setLayoutDirection(isRightToLeft: boolean): Promise<void>;
  playSuccessHaptic(): void;
}
