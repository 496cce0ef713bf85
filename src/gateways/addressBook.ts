import type { AddressBookEntry, LinkedFields } from '@/domain/addressBook';

import type { PermissionGateway } from './permissionGateway';

export interface AddressBookGateway extends PermissionGateway {
  /** Under limited access, returns only the entries that the user has shared. */
  listEntries(): Promise<AddressBookEntry[]>;
  /** Resolves to the new entry's id. */
  createEntry(entry: Omit<AddressBookEntry, 'id'>): Promise<string>;
  /** Each of `patch.phones` replaces the entry's number at the same index, or is appended. */
  updateEntry(entryId: string, patch: Partial<LinkedFields>): Promise<void>;
  /** Under limited access, lets the user share more entries. */
  extendAccess(): Promise<void>;
  /** Calls `listener` whenever the entries may have changed. */
  subscribeToEntries(listener: () => void): () => void;
}
