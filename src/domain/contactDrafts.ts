import type { Stage } from './apiTypes';
import { type ContactDetails, MAX_PHONE_COUNT, MAX_TAG_COUNT } from './contactForm';
import { MAX_ADDRESS_LENGTH, MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from './validation';

/** A contact from an outside source. `phones` is the result of `buildStoredPhones`. */
export interface ContactDraft extends Omit<ContactDetails, 'stage'> {
  /** Overrides the stage that was chosen for the import. */
  stage?: Stage;
  dnc: boolean;
}

export interface DraftResult {
  /** The created contact, or the one that the draft duplicates. */
  contactId: string;
  /** The phone number or email that made the draft a duplicate. Null for a created contact. */
  duplicateKey: string | null;
}

/** Whether the server accepts the length of every field of `draft`. */
export function isWithinFieldLimits(draft: ContactDraft): boolean {
  const { firstName, lastName, email, company, city, phones, tags } = draft;
  const shortTexts = [firstName, lastName, email, company, city, ...phones, ...tags];
  return (
    shortTexts.every((text) => (text ?? '').length <= MAX_SHORT_TEXT_LENGTH) &&
    (draft.address ?? '').length <= MAX_ADDRESS_LENGTH &&
    draft.notes.length <= MAX_LONG_TEXT_LENGTH &&
    phones.length <= MAX_PHONE_COUNT &&
    tags.length <= MAX_TAG_COUNT
  );
}
