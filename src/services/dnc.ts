import { sql } from 'drizzle-orm';

import { matchAny } from '@/db/bulk';
import type { Db } from '@/db/database';
import {
  type Contact,
  contactEntity,
  dncEntries,
  type DncEntry,
  dncEntryEntity,
} from '@/db/schema';
import { AppError } from '@/domain/errors';
import { isCallable } from '@/domain/phoneNumbers';

import type { Account } from './account';
import type { Action } from './sync/action';
import { getSyncState } from './sync/state';

/** The Do-Not-Call check, as a condition on the `contacts` table. Every dial and text uses it. */
export const IS_CONTACT_BLOCKED = sql`(contacts.dnc OR EXISTS (
  SELECT 1 FROM json_each(contacts.phones) AS phone
  CROSS JOIN dncEntries ON dncEntries.phone = phone.value
))`.mapWith(Boolean);

/** Throws during a full download, when IS_CONTACT_BLOCKED could miss an entry. */
export async function requireCompleteDncList(db: Db): Promise<void> {
  const { isDownloadComplete } = await getSyncState(db);
  if (!isDownloadComplete) throw new AppError('download_incomplete', 'isDownloadComplete=false');
}

/** Lists the callable numbers among `phones` that this member has not listed. Returns their count. */
export async function addDncEntries(
  action: Action,
  phones: string[],
  reason = '',
): Promise<number> {
  const newPhones = new Set(phones.filter(isCallable));
  for (const entry of await listEntriesByPhone(action.db, phones)) {
    if (entry.addedBy === action.account.member.id) newPhones.delete(entry.phone);
  }
  for (const phone of newPhones) {
    action.createRecord(dncEntryEntity, { phone, reason, addedAt: action.now });
  }
  return newPhones.size;
}

export function canRemoveDncEntry({ member, isManager }: Account, entry: DncEntry): boolean {
  return isManager || entry.addedBy === member.id;
}

export async function addOptOut(action: Action, contact: Contact): Promise<void> {
  await addDncEntries(action, contact.phones);
  action.updateRecord(contactEntity, contact, { dnc: true });
  action.logActivity({ type: 'dnc_change', contactId: contact.id, meta: { event: 'dncAdded' } });
}

export async function removeOptOut(action: Action, contact: Contact): Promise<void> {
  for (const entry of await listEntriesByPhone(action.db, contact.phones)) {
    if (!canRemoveDncEntry(action.account, entry)) {
      throw new AppError('dnc_entry_locked', `entryId=${entry.id} has addedBy=${entry.addedBy}`);
    }
    action.deleteRecord(dncEntryEntity, entry);
  }
  action.updateRecord(contactEntity, contact, { dnc: false });
  action.logActivity({ type: 'dnc_change', contactId: contact.id, meta: { event: 'dncRemoved' } });
}

export function listEntriesByPhone(db: Db, phones: string[]): Promise<DncEntry[]> {
  return db.select().from(dncEntries).where(matchAny(dncEntries.phone, phones));
}
