// Contacts are duplicates if they share a callable number or a lower-cased email.
import { isCallable } from './phoneNumbers';

export interface DuplicateCandidate {
  /** As returned by `buildStoredPhones`. */
  phones: string[];
  email?: string | null;
}

export function getDuplicateKeys({ phones, email }: DuplicateCandidate): string[] {
  const emailKey = email?.trim().toLowerCase();
  return [...phones.filter(isCallable), ...(emailKey ? [emailKey] : [])];
}

export interface DuplicateMatch<Candidate> {
  contact: Candidate;
  /** The shared phone number or email. */
  key: string;
}

export class DuplicateIndex<Candidate extends DuplicateCandidate> {
  private readonly contactsByKey = new Map<string, Candidate>();

  constructor(contacts: readonly Candidate[] = []) {
    contacts.forEach((contact) => this.addContact(contact));
  }

  addContact(contact: Candidate): void {
    for (const key of getDuplicateKeys(contact)) {
      if (!this.contactsByKey.has(key)) this.contactsByKey.set(key, contact);
    }
  }

  /** A shared phone number takes precedence over a shared email. */
  findMatch(candidate: DuplicateCandidate): DuplicateMatch<Candidate> | null {
    for (const key of getDuplicateKeys(candidate)) {
      const contact = this.contactsByKey.get(key);
      if (contact) return { contact, key };
    }
    return null;
  }
}
