// The Do-Not-Call list as members browse and edit it. The check itself is in dnc.ts.
import { and, countDistinct, desc, inArray, or, type SQL, sql } from 'drizzle-orm';

import { matchAny } from '@/db/bulk';
import type { Db } from '@/db/database';
import {
  type Contact,
  contactEntity,
  contacts,
  dncEntries,
  type DncEntry,
  dncEntryEntity,
} from '@/db/schema';
import type { DncFormValues } from '@/domain/dnc';
import { getMemberName } from '@/domain/names';
import { buildStoredPhones } from '@/domain/phoneNumbers';
import { normalizeSearchText, parseSearchTerms } from '@/domain/search';

import { listMembers } from './account';
import type { ServiceContext } from './context';
import { addDncEntries, canRemoveDncEntry, listEntriesByPhone } from './dnc';
import { type Action, commitAction } from './sync/action';

export interface DncListRow extends DncEntry {
  authorName: string;
  /** A contact that the member can see and that has the number. */
  contact: Contact | null;
}

export async function searchDncEntries(
  db: Db,
  query: string,
  limit: number,
): Promise<DncListRow[]> {
  const authorNames = await getMemberNames(db);
  const entries = await db
    .select()
    .from(dncEntries)
    .where(and(...parseSearchTerms(query).map((term) => buildTermFilter(term, authorNames))))
    .orderBy(desc(dncEntries.addedAt), desc(dncEntries.phone))
    .limit(limit);
  const phones = entries.map((entry) => entry.phone);
  const listedContacts = await listContactsByPhone(db, phones);
  return entries.map((entry) => ({
    ...entry,
    authorName: authorNames.get(entry.addedBy) ?? '',
    contact: listedContacts.find((contact) => contact.phones.includes(entry.phone)) ?? null,
  }));
}

export async function countDncNumbers(db: Db): Promise<number> {
  const [row] = await db.select({ numberCount: countDistinct(dncEntries.phone) }).from(dncEntries);
  return row?.numberCount ?? 0;
}

export async function getMemberNames(db: Db): Promise<Map<string, string>> {
  return new Map((await listMembers(db)).map((member) => [member.id, getMemberName(member)]));
}

/** Resolves to false, without a change, if this member has already listed the number. */
export function addDncNumber(context: ServiceContext, values: DncFormValues): Promise<boolean> {
  return commitAction(
    context,
    async (action) => {
      const phones = buildStoredPhones([values.phone], action.account.organization.country);
      if ((await addDncEntries(action, phones, values.reason)) === 0) return false;
      const [contact] = await listContactsByPhone(action.db, phones);
      const meta = { event: 'dncAdded', label: phones.join(), note: values.reason };
      action.logActivity({ type: 'dnc_change', contactId: contact?.id ?? null, meta });
      return true;
    },
    { isAllowedWhenReadOnly: true },
  );
}

/** Removes the entries of `phone` that this member may remove. Resolves to false if any remain. */
export function removeDncNumber(context: ServiceContext, phone: string): Promise<boolean> {
  return commitAction(context, async (action) => {
    const entries = await listEntriesByPhone(action.db, [phone]);
    const removableEntries = entries.filter((entry) => canRemoveDncEntry(action.account, entry));
    const isUnlisted = removableEntries.length === entries.length;
    const listedContacts = isUnlisted ? await listContactsByPhone(action.db, [phone]) : [];
    for (const contact of listedContacts) await clearFlagIfUnlisted(action, contact, phone);
    for (const entry of removableEntries) action.deleteRecord(dncEntryEntity, entry);
    if (removableEntries.length > 0) {
      const meta = { event: 'dncRemoved', label: phone };
      action.logActivity({ type: 'dnc_change', contactId: listedContacts[0]?.id ?? null, meta });
    }
    return isUnlisted;
  });
}

async function clearFlagIfUnlisted(
  action: Action,
  contact: Contact,
  removedPhone: string,
): Promise<void> {
  const entries = await listEntriesByPhone(action.db, contact.phones);
  if (entries.every((entry) => entry.phone === removedPhone)) {
    action.updateRecord(contactEntity, contact, { dnc: false });
  }
}

async function listContactsByPhone(db: Db, phones: string[]): Promise<Contact[]> {
  if (phones.length === 0) return [];
  const hasPhone = sql`EXISTS (
    SELECT 1 FROM json_each(contacts.phones) AS phone WHERE ${matchAny(sql`phone.value`, phones)}
  )`;
  return db.select().from(contacts).where(hasPhone);
}

/** Matches `term` in the number, the reason, the author's name or a contact's name. */
function buildTermFilter(term: string, authorNames: Map<string, string>): SQL | undefined {
  const authorIds = [...authorNames]
    .filter(([, name]) => normalizeSearchText(name).includes(term))
    .map(([memberId]) => memberId);
  return or(
    sql`instr(${dncEntries.searchText}, ${term})`,
    inArray(dncEntries.addedBy, authorIds),
    sql`${dncEntries.phone} IN (
      SELECT phone.value FROM contacts CROSS JOIN json_each(contacts.phones) AS phone
      WHERE instr(contacts.sortKey, ${term})
    )`,
  );
}
