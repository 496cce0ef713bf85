import { expect } from '@playwright/test';

import { ENTITIES } from '@/db/entities';
import { listOps } from '@/services/sync/queue';

import type { SimulatedPhone } from './SimulatedPhone';
import type { Simulation } from './Simulation';

export async function checkInvariants(simulation: Simulation) {
  const { phones } = simulation;
  const views = await Promise.all(phones.map(downloadRecords));
  const [allRecords] = views;
  for (const [index, phone] of phones.entries()) {
    await checkPhoneEqualsServer(phone, views[index]);
    if (index > 0) checkRepVisibility(phone.account.member.id, views[index], allRecords);
  }
  await checkOpsExecutedOnce(simulation);
  checkAcceptedWritesExist(simulation, allRecords);
  checkPaymentTotals(simulation, allRecords);
  checkInvoiceNumbers(allRecords);
}

/** Returns what a new phone of the same member receives, by entity name and sorted by id. */
async function downloadRecords({ account }: SimulatedPhone) {
  const { records } = await account.api.request('get', '/sync');
  return Object.fromEntries(
    ENTITIES.map(({ entityName }) => [
      entityName,
      (records[entityName] ?? []).toSorted((first, second) => (first.id < second.id ? -1 : 1)),
    ]),
  );
}

function getIds(records) {
  return records.map(({ id }) => id);
}

function pickSharedFields(source, other) {
  return Object.fromEntries(Object.entries(source).filter(([name]) => name in other));
}

async function checkPhoneEqualsServer(phone: SimulatedPhone, view) {
  // A record whose creation failed stays on the phone until Retry or Discard.
  const failedOps = await listOps(phone.db, 'failed');
  const unsentIds = failedOps.filter((op) => op.isCreate).map((op) => op.recordId);
  const [actualTables, expectedTables] = [{}, {}];
  for (const { entityName, table } of ENTITIES) {
    const allRows = await phone.db.select().from(table).orderBy(table.id);
    const rows = allRows.filter(({ id }) => !unsentIds.includes(id));
    const records = view[entityName];
    actualTables[entityName] = rows.map((row) => pickSharedFields(row, records[0] ?? row));
    expectedTables[entityName] = records.map((record) => pickSharedFields(record, table));
  }
  expect(actualTables, `tables of ${phone.account.member.name}`).toEqual(expectedTables);
}

function checkRepVisibility(repId: string, view, allRecords) {
  const contact = allRecords.contact.filter(({ ownerId }) => ownerId === repId);
  const [ownedIds, existingIds] = [contact, allRecords.contact].map(getIds);
  const invoice = allRecords.invoice.filter(({ contactId }) => ownedIds.includes(contactId));
  const invoiceIds = getIds(view.invoice);
  const payment = allRecords.payment.filter(({ invoiceId }) => invoiceIds.includes(invoiceId));
  expect(
    {
      contact: view.contact,
      invoice: view.invoice.filter(({ contactId }) => existingIds.includes(contactId)),
      payment: view.payment,
    },
    `records visible to repId=${repId}`,
  ).toEqual({ contact, invoice, payment });
}

async function checkOpsExecutedOnce({ phones, queuedOps, executedOps }: Simulation) {
  const queues = await Promise.all(phones.map(({ db }) => listOps(db, 'failed')));
  const outcomeIds = getIds([...executedOps, ...queues.flat()]);
  const violations = [...queuedOps.values()].filter(
    (op) => outcomeIds.filter((id) => id === op.id).length !== 1,
  );
  expect(violations, 'ops that were not either executed once or shown as failed').toEqual([]);
}

function checkAcceptedWritesExist({ executedOps }: Simulation, allRecords) {
  const loggedOps = executedOps.filter(({ entity }) => ['activity', 'payment'].includes(entity));
  const missingOps = loggedOps.filter((op) => !getIds(allRecords[op.entity]).includes(op.recordId));
  expect(missingOps, 'accepted activities and payments that the server lacks').toEqual([]);

  const phoneOps = executedOps.filter((op) => op.code === 'applied' && 'phones' in op.payload);
  const latestEdits = allRecords.contact.map(({ id }) => ({
    phones: phoneOps.findLast((op) => op.recordId === id).payload.phones,
  }));
  expect(allRecords.contact, 'contacts with their latest applied edit').toMatchObject(latestEdits);
}

function checkPaymentTotals({ executedOps }: Simulation, allRecords) {
  const expectedTotals = Object.fromEntries(allRecords.invoice.map(({ id }) => [id, 0]));
  for (const { payload } of executedOps.filter(({ entity }) => entity === 'payment')) {
    expectedTotals[payload.invoiceId] += payload.amountMinor;
  }
  const totals = Object.fromEntries(allRecords.invoice.map(({ id, paidMinor }) => [id, paidMinor]));
  expect(totals, 'paidMinor by invoice id').toEqual(expectedTotals);
}

function checkInvoiceNumbers(allRecords) {
  const issuedInvoices = allRecords.invoice.filter(({ issuedAt }) => issuedAt);
  const numbers = issuedInvoices.map(({ number }) => number).sort();
  const expectedNumbers = numbers.map((_, index) => `INV-${String(index + 1).padStart(4, '0')}`);
  expect(numbers, 'invoice numbers').toEqual(expectedNumbers);
}
