import { type Contact, contactEntity } from '@/db/schema';
import type { OpPayload } from '@/domain/apiTypes';
import { pickChangedFields } from '@/domain/collections';
import { buildEditActivities } from '@/domain/contactActivities';
import type { ContactDetails } from '@/domain/contactForm';
import { getFullName } from '@/domain/contacts';

import { getContact } from './contactQueries';
import type { ServiceContext } from './context';
import { addDncEntries, addOptOut, removeOptOut } from './dnc';
import { type Action, commitAction } from './sync/action';

export function createContact(context: ServiceContext, details: ContactDetails): Promise<string> {
  return commitAction(context, (action) => {
    const contactId = action.createRecord(contactEntity, {
      ...details,
      ownerId: context.memberId,
      createdAt: action.now,
    });
    action.logActivity({ type: 'create', contactId, meta: { event: 'contactCreated' } });
    return contactId;
  });
}

export function updateContact(
  context: ServiceContext,
  { contactId, fields }: { contactId: string; fields: OpPayload<'contact'> },
): Promise<void> {
  return commitAction(context, async (action) => {
    await applyContactEdit(action, await getContact(action.db, contactId), fields);
  });
}

/** Adds an edit of `contact`, with its activities, to `action`. */
export async function applyContactEdit(
  action: Action,
  contact: Contact,
  fields: OpPayload<'contact'>,
): Promise<void> {
  const changedFields = pickChangedFields(contact, fields);
  action.updateRecord(contactEntity, contact, changedFields);
  for (const activity of buildEditActivities(contact, changedFields)) action.logActivity(activity);
  if ('address' in changedFields || 'city' in changedFields) {
    action.setDerivedFields(contactEntity, contact, {
      lat: null,
      lng: null,
      geocodePrecision: null,
    });
  }
  if (contact.dnc && fields.phones) await addDncEntries(action, fields.phones);
}

export function setContactDnc(
  context: ServiceContext,
  { contactId, isBlocked }: { contactId: string; isBlocked: boolean },
): Promise<void> {
  return commitAction(
    context,
    async (action) => {
      const contact = await getContact(action.db, contactId);
      await (isBlocked ? addOptOut(action, contact) : removeOptOut(action, contact));
    },
    { isAllowedWhenReadOnly: isBlocked },
  );
}

export function deleteContact(context: ServiceContext, contactId: string): Promise<void> {
  return commitAction(context, async (action) => {
    const contact = await getContact(action.db, contactId);
    const meta = { event: 'contactDeleted', label: getFullName(contact) };
    action.deleteRecord(contactEntity, contact);
    action.logActivity({ type: 'delete', contactId, meta });
  });
}
