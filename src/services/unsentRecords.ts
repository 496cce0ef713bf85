// The queued records that must reach a manager even if this phone can no longer sync.
import { and, eq, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { contacts, dncEntries, invoices, organizations, payments, syncOps } from '@/db/schema';
import type { EntityName } from '@/domain/apiTypes';
import { getDisplayName, getFullName } from '@/domain/contacts';
import type { PaymentMethod } from '@/domain/invoices';
import type { CountryCode } from '@/domain/phoneNumbers';

export interface UnsentRecord {
  id: string;
  at: string;
  /** Identifies the customer, such as a name, an invoice number or a phone number. */
  details: (string | null | undefined)[];
  /** Null for an opt-out. */
  payment: { amountMinor: number; method: PaymentMethod } | null;
  country: CountryCode;
  currency: string;
}

type RecordContent = Omit<UnsentRecord, 'country' | 'currency'>;

export async function listUnsentRecords(db: Db): Promise<UnsentRecord[]> {
  const organization = await db.select().from(organizations).get();
  if (!organization) return [];
  const { country, currency } = organization;
  const records = [...(await listUnsentPayments(db, country)), ...(await listUnsentOptOuts(db))];
  return records.map((record) => ({ ...record, country, currency }));
}

async function listUnsentPayments(db: Db, country: CountryCode): Promise<RecordContent[]> {
  const rows = await db
    .select({ payment: payments, invoice: invoices, contact: contacts })
    .from(payments)
    .leftJoin(invoices, eq(invoices.id, payments.invoiceId))
    .leftJoin(contacts, eq(contacts.id, invoices.contactId))
    .where(inArray(payments.id, selectQueuedIds(db, 'payment')))
    .orderBy(payments.at);
  return rows.map(({ payment: { id, at, amountMinor, method, reference }, invoice, contact }) => ({
    id,
    at,
    details: [
      contact ? getDisplayName(contact, country) : invoice?.customerName,
      invoice?.number,
      reference,
    ],
    payment: { amountMinor, method },
  }));
}

async function listUnsentOptOuts(db: Db): Promise<RecordContent[]> {
  const setsDnc = sql`json_extract(${syncOps.payload}, '$.dnc')`;
  const blockedContacts = await db
    .select()
    .from(contacts)
    .where(
      and(eq(contacts.dnc, true), inArray(contacts.id, selectQueuedIds(db, 'contact', setsDnc))),
    );
  const entries = await db
    .select()
    .from(dncEntries)
    .where(inArray(dncEntries.id, selectQueuedIds(db, 'dncEntry')));
  const listedPhones = new Set(blockedContacts.flatMap((contact) => contact.phones));
  return [
    ...blockedContacts.map((contact) => ({
      id: contact.id,
      at: contact.updatedAt,
      details: [getFullName(contact), ...contact.phones, contact.email],
      payment: null,
    })),
    ...entries
      .filter(({ phone }) => !listedPhones.has(phone))
      .map(({ id, addedAt, phone, reason }) => ({
        id,
        at: addedAt,
        details: [phone, reason],
        payment: null,
      })),
  ];
}

function selectQueuedIds(db: Db, entity: EntityName, condition?: SQL): SQLWrapper {
  return db
    .select({ recordId: syncOps.recordId })
    .from(syncOps)
    .where(and(eq(syncOps.entity, entity), condition));
}
