import type { LocalFile } from './files';

export interface TextDraft {
  /** One number only: several would form a group thread that shows each number to all. */
  phone: string;
  body: string;
  attachment?: LocalFile;
}

/** Android always reports `handed_off`, even if the user canceled. */
export type ComposerResult = 'sent' | 'handed_off' | 'canceled';

export interface SmsGateway {
  isAvailable(): Promise<boolean>;
  /** Opens the phone's composer and resolves when the user leaves it. */
  composeText(draft: TextDraft): Promise<ComposerResult>;
}
