import { createSignedInDevice } from '@dev/testing/device';
import { buildInvoice, buildItem, buildPayment, ISSUED_FIELDS } from '@dev/testing/invoiceRecords';
import { buildContact, MEMBER_ID, PAST_TIMESTAMP } from '@dev/testing/records';

import { listContactActivities } from '../activities';
import {
  getInvoice,
  searchInvoices,
  sumCollectedSince,
  summarizeInvoices,
} from '../invoiceQueries';
import { deleteInvoice, recordPayment, reversePayment, voidInvoice } from '../invoices';
import { searchItems } from '../items';

const TODAY = '2027-03-11';
const contact = buildContact({ firstName: 'Zoë' });
const CASH = { amountMinor: 5000, method: 'cash', reference: '' };

function buildIssuedInvoice(fields = {}) {
  return buildInvoice({ contactId: contact.id, ...ISSUED_FIELDS, ...fields });
}

function createDeviceWithEachStatus() {
  const invoice = [
    buildInvoice({ id: 'draft', contactId: 'deleted-contact' }),
    buildIssuedInvoice({ id: 'due-today', dueAt: TODAY }),
    buildIssuedInvoice({ id: 'overdue', dueAt: '2027-03-10', number: 'INV-0042' }),
    buildIssuedInvoice({ id: 'paid' }),
    buildIssuedInvoice({ id: 'void', voidedAt: PAST_TIMESTAMP }),
  ];
  const payment = [
    buildPayment({ invoiceId: 'overdue', amountMinor: 5000 }),
    buildPayment({ invoiceId: 'paid', amountMinor: 11880 }),
    buildPayment({ invoiceId: 'void', amountMinor: 100 }),
  ];
  return createSignedInDevice({ records: { contact: [contact], invoice, payment } });
}

test.each([
  [{ tab: 'unpaid' }, ['due-today', 'overdue']],
  [{ tab: 'overdue' }, ['overdue']],
  [{ tab: 'paid' }, ['paid']],
  [{ tab: 'draft' }, ['draft']],
  [{ tab: 'void' }, ['void']],
  [{ tab: 'overpaid' }, ['void']],
  [{ query: 'inv-0042' }, ['overdue']],
  [{ query: 'zoe' }, ['due-today', 'overdue', 'paid', 'void']],
])('the filter %j lists %j', async (filter, expectedIds) => {
  const { db } = await createDeviceWithEachStatus();

  const invoices = await searchInvoices(db, { today: TODAY, ...filter }, 10);

  expect(invoices.map((invoice) => invoice.id).sort()).toEqual(expectedIds);
});

test('the summary omits drafts and voids from the outstanding amount', async () => {
  const { db } = await createDeviceWithEachStatus();

  expect(await summarizeInvoices(db, TODAY)).toEqual({
    invoiceCount: 5,
    overpaidCount: 1,
    outstandingMinor: 11880 + 6880,
    overdueMinor: 6880,
  });
});

test('unsynced cash counts towards the invoice and is logged with its amount', async () => {
  const { session, db } = await createDeviceWithEachStatus();

  await recordPayment(session, { ...CASH, invoiceId: 'due-today' });

  expect((await getInvoice(db, 'due-today')).paidMinor).toBe(5000);
  expect(await listContactActivities(db, contact.id, 10)).toMatchObject([
    { type: 'payment', meta: { amountMinor: 5000, label: 'INV-0001' } },
  ]);
});

test('a first payment freezes a draft before it syncs', async () => {
  const { session } = await createDeviceWithEachStatus();

  await recordPayment(session, { ...CASH, invoiceId: 'draft' });

  await expect(deleteInvoice(session, 'draft')).rejects.toMatchObject({ code: 'invoice_frozen' });
});

test('an invoice with a payment cannot be voided', async () => {
  const { session } = await createDeviceWithEachStatus();

  await expect(voidInvoice(session, 'overdue')).rejects.toMatchObject({
    code: 'invoice_has_payments',
  });
});

test('a payment cannot be reversed twice', async () => {
  const invoice = buildIssuedInvoice();
  const payment = buildPayment({ invoiceId: invoice.id });
  const { session } = await createSignedInDevice({
    records: { invoice: [invoice], payment: [payment] },
  });

  await reversePayment(session, payment);

  await expect(reversePayment(session, payment)).rejects.toMatchObject({
    code: 'payment_already_reversed',
  });
});

test("the collected amount is the member's own since the start time, net of reversals", async () => {
  const at = '2027-03-11T15:00:00.000Z';
  const payment = [
    { at, amountMinor: 5000 },
    { at, amountMinor: -1000 },
    { at, repId: 'other-rep' },
    { at: PAST_TIMESTAMP },
  ].map((fields) => buildPayment({ invoiceId: 'invoice-1', ...fields }));
  const { db } = await createSignedInDevice({ records: { payment } });

  expect(await sumCollectedSince(db, MEMBER_ID, Date.parse('2027-03-11T06:00Z'))).toBe(4000);
});

test.each(['camara', 'CAM-007', '007'])('the item search %j finds a name or SKU', async (query) => {
  const item = [buildItem({ name: 'Cámara', sku: 'CAM-007' }), buildItem()];
  const { db } = await createSignedInDevice({ records: { item } });

  expect(await searchItems(db, query, 10)).toMatchObject([{ name: 'Cámara' }]);
});
