import { activateLocale } from '@/i18n';
import { fakePrint } from '@dev/gateways/print';
import { createSignedInDevice } from '@dev/testing/device';
import { buildInvoice, buildPayment, ISSUED_FIELDS } from '@dev/testing/invoiceRecords';
import { buildContact, buildSyncedFields } from '@dev/testing/records';

import { attachInvoicePdf, emailInvoice, listPrintableEmails } from '../invoiceEmails';
import { createInvoicePdf } from '../invoicePdf';
import { listPendingShares, shareInvoicePdf } from '../invoiceShares';

const INVOICE_ID = 'invoice-1';
const EMAIL_REQUEST = { invoiceId: INVOICE_ID, recipient: 'maya@cedar.example' };

beforeEach(() => activateLocale('en', []));

async function createDeviceWithInvoice({ invoice, contact, organization, payments = [] } = {}) {
  const createPdf = jest.fn(fakePrint.createPdf);
  const shareFile = jest.fn();
  const records = {
    contact: [buildContact({ id: 'contact-1', ...contact })],
    invoice: [buildInvoice({ id: INVOICE_ID, contactId: 'contact-1', ...invoice })],
    payment: payments.map((fields) => buildPayment({ invoiceId: INVOICE_ID, ...fields })),
  };
  const gateways = { print: { createPdf }, files: { shareFile } };
  return {
    ...(await createSignedInDevice({ organization, records, gateways })),
    createPdf,
    shareFile,
  };
}

async function renderHtml(options) {
  const { session, createPdf } = await createDeviceWithInvoice(options);
  await createInvoicePdf(session, INVOICE_ID);
  return createPdf.mock.calls[0][1];
}

describe('the PDF', () => {
  test("shows markup in the customer's name as text", async () => {
    const html = await renderHtml({ contact: { firstName: '<b>Maya' } });

    expect(html).toContain('&#60;b&#62;Maya');
    expect(html).not.toContain('<b>');
  });

  test('shows yen without decimals', async () => {
    const lines = [{ description: 'Filter', qty: 1, unitPriceMinor: 2500 }];

    expect(await renderHtml({ invoice: { lines }, organization: { currency: 'JPY' } })).toContain(
      '>¥2,500<',
    );
  });

  test('lists the payments, the balance and the pay link', async () => {
    const payments = [{ method: 'check', reference: '1042', amountMinor: 5000 }];

    const html = await renderHtml({ invoice: ISSUED_FIELDS, payments });

    expect(html).toMatch(/Check 1042.*-\$50\.00.*Balance due.*\$68\.80.*\/pay\/token/s);
  });

  test("is dated in the organization's time zone and the user's language", async () => {
    await activateLocale('es', []);
    const invoice = { ...ISSUED_FIELDS, issuedAt: '2027-03-11T02:00:00.000Z' };

    const html = await renderHtml({ invoice, organization: { timeZone: 'America/Chicago' } });

    expect(html).toMatch(/Factura.*10 mar 2027/s);
  });

  test('repeats the table header on each page of 60 lines', async () => {
    const lines = Array(60).fill({ description: 'Filter', qty: 1, unitPriceMinor: 100 });

    const html = await renderHtml({ invoice: { lines } });

    expect(html.match(/>Description</g)).toHaveLength(3);
    expect(html.match(/>Filter</g)).toHaveLength(60);
  });
});

test('an email is not printed before its invoice has a number', async () => {
  const { session, db } = await createDeviceWithInvoice();

  await emailInvoice(session, EMAIL_REQUEST);

  expect(await listPrintableEmails(db, session.memberId)).toEqual([]);
});

test('the PDF of a numbered invoice is attached to its email once', async () => {
  const { session, db, api } = await createDeviceWithInvoice({ invoice: ISSUED_FIELDS });
  await emailInvoice(session, EMAIL_REQUEST);
  const [email] = await listPrintableEmails(db, session.memberId);

  await attachInvoicePdf(session, email);
  await session.syncEngine.syncNow();

  const [{ mediaId }] = api.getRecords('invoiceEmail');
  expect(api.getRecords('mediaAsset')).toMatchObject([{ id: mediaId, name: 'INV-0001.pdf' }]);
  expect(await listPrintableEmails(db, session.memberId)).toEqual([]);
});

test.each([
  [1, 0],
  [20, 1],
])(
  "after %i minutes, the owner prints %i of a teammate's emails",
  async (ageMinutes, expectedCount) => {
    const { session, db, api } = await createDeviceWithInvoice({ invoice: ISSUED_FIELDS });
    const createdAt = new Date(Date.now() - ageMinutes * 60_000).toISOString();
    const fields = { contactId: 'contact-1', language: 'en', createdBy: 'teammate', createdAt };
    api.saveRecord('invoiceEmail', { ...buildSyncedFields(), ...EMAIL_REQUEST, ...fields });

    await session.syncEngine.syncNow();

    expect(await listPrintableEmails(db, session.memberId)).toHaveLength(expectedCount);
  },
);

test('sharing a draft offline waits for its number', async () => {
  const { session, db, shareFile } = await createDeviceWithInvoice();
  session.syncEngine.setOnline(false);

  await shareInvoicePdf(session, INVOICE_ID);

  expect(shareFile).not.toHaveBeenCalled();
  expect(await listPendingShares(db)).toEqual([{ id: INVOICE_ID, number: null }]);
});
