import { or, sql } from 'drizzle-orm';

import { matchAny } from '@/db/bulk';
import type { Db } from '@/db/database';
import { type Contact, contactEntity, contacts } from '@/db/schema';
import type { Stage } from '@/domain/apiTypes';
import type { ContactDraft, DraftResult } from '@/domain/contactDrafts';
import { type DuplicateCandidate, DuplicateIndex, getDuplicateKeys } from '@/domain/duplicates';

import type { ServiceContext } from './context';
import { addDncEntries, addOptOut } from './dnc';
import type { Action } from './sync/action';

/**
 * Adds the creation of each draft that is not a duplicate to `action`, and returns one result per
 * draft. The server later rejects those that duplicate a contact which this member cannot see.
 */
export async function addContactDrafts(
  context: Pick<ServiceContext, 'createId'>,
  action: Action,
  { drafts, stage }: { drafts: readonly ContactDraft[]; stage: Stage },
): Promise<DraftResult[]> {
  const existingContacts = await listDuplicateCandidates(action.db, drafts);
  const index = new DuplicateIndex<DuplicateCandidate & { id: string }>(existingContacts);
  const newDraftsById = new Map<string, ContactDraft>();
  const optedOutIds = new Set<string>();
  const results = drafts.map((draft): DraftResult => {
    const match = index.findMatch(draft);
    const contactId = match?.contact.id ?? context.createId();
    if (!match) {
      index.addContact({ id: contactId, phones: draft.phones, email: draft.email });
      newDraftsById.set(contactId, draft);
    }
    if (draft.dnc) optedOutIds.add(contactId);
    return { contactId, duplicateKey: match?.key ?? null };
  });

  const ownerId = action.account.member.id;
  const sharedFields = { ownerId, importId: context.createId(), createdAt: action.now };
  for (const [contactId, draft] of newDraftsById) {
    const fields = { ...draft, stage: draft.stage ?? stage, dnc: optedOutIds.has(contactId) };
    action.createRecord(contactEntity, { ...fields, ...sharedFields }, contactId);
  }

  const optedOutDrafts = [
    ...drafts.filter((draft) => draft.dnc),
    ...[...optedOutIds].flatMap((contactId) => newDraftsById.get(contactId) ?? []),
  ];
  await addOptOuts(
    action,
    existingContacts.filter((contact) => optedOutIds.has(contact.id) && !contact.dnc),
    optedOutDrafts.flatMap((draft) => draft.phones),
  );
  return results;
}

/** Returns a superset of the contacts that duplicate one of `candidates`, oldest first. */
function listDuplicateCandidates(
  db: Db,
  candidates: readonly DuplicateCandidate[],
): Promise<Contact[]> {
  const keys = candidates.flatMap(getDuplicateKeys);
  const isCandidate = or(
    sql`EXISTS (SELECT 1 FROM json_each(contacts.phones) AS phone
                WHERE ${matchAny(sql`phone.value`, keys)})`,
    matchAny(sql`lower(trim(${contacts.email}))`, keys),
    // SQLite's lower() converts ASCII only, so DuplicateIndex compares the other emails.
    sql`${contacts.email} GLOB '*[^ -~]*'`,
  );
  return db.select().from(contacts).where(isCandidate).orderBy(contacts.createdAt);
}

async function addOptOuts(
  action: Action,
  existingContacts: Contact[],
  phones: string[],
): Promise<void> {
  const unlistedPhones = new Set(phones);
  for (const contact of existingContacts) {
    await addOptOut(action, contact);
    contact.phones.forEach((phone) => unlistedPhones.delete(phone));
  }
  await addDncEntries(action, [...unlistedPhones]);
}
