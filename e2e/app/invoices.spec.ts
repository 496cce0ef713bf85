import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import { type ApiAccount, createUniqueEmail } from '../../dev/accounts';
import { fetchMessages } from '../../dev/mailbox';
import { STAND_INS_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { fillField, getText, pressButton, setDeviceSwitch } from '../support/phone';
import { pullRecords, pushContact, pushRecord } from '../support/records';

async function addLine(page: Page, fields: Record<string, string>) {
  await pressButton(page, 'Custom line');
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name }).last().fill(text);
  }
}

async function pushDraft(account: ApiAccount, email: string) {
  return pushRecord(account, 'invoice', {
    contactId: await pushContact(account, { firstName: '<b>Maya', email }),
    lines: [{ description: 'Installation', qty: 1, unitPriceMinor: 11880 }],
    dueAt: '2099-03-10',
    createdAt: new Date().toISOString(),
  });
}

test(
  'an invoice is saved with its discount and tax',
  { tag: '@acceptance-05' },
  async ({ manager, openPhone }) => {
    const page = await openPhone(manager, `/invoices/new?contactId=${await pushContact(manager)}`);
    await expect(page.getByLabel('Customer: Maya Alvarez')).toBeVisible();
    await addLine(page, { Description: 'Smoke alarm', Quantity: '2', 'Unit price': '50.00' });
    await addLine(page, { Description: 'Installation', Quantity: '1', 'Unit price': '20.00' });
    await fillField(page, 'Discount', '10.00');
    await fillField(page, 'Tax rate', '8');

    await pressButton(page, 'Save draft');

    await expect(getText(page, 'Draft invoice')).toBeVisible();
    for (const label of ['Subtotal: $120.00', 'Tax 8%: $8.80', 'Total: $118.80']) {
      await expect(page.getByLabel(label, { exact: true })).toBeVisible();
    }
    await expect
      .poll(() => pullRecords(manager, 'invoice'))
      .toMatchObject([{ subtotalMinor: 12000, taxMinor: 880, totalMinor: 11880 }]);
  },
);

test(
  'cash and then the pay link settle an invoice',
  { tag: '@acceptance-06' },
  async ({ manager, openPhone, page: browserPage }) => {
    const onboarding = await manager.api.request('post', '/card-payments/onboarding-link');
    await browserPage.goto(onboarding.url);
    await pressButton(browserPage, 'Approve the account');
    const invoiceId = await pushDraft(manager, createUniqueEmail());
    await pushRecord(manager, 'invoice', { issuedAt: new Date().toISOString() }, invoiceId);
    const phone = await openPhone(manager, `/invoices/${invoiceId}`);

    await pressButton(phone, 'Record payment');
    await fillField(phone, 'Amount received', '50.00');
    await pressButton(phone, 'Record $50.00');

    await expect(getText(phone, 'Partially paid')).toBeVisible();
    await expect
      .poll(() => pullRecords(manager, 'invoice'))
      .toMatchObject([{ status: 'partially_paid' }]);

    await pressButton(phone, 'Share pay link');
    const sharedText = await getText(phone, /^Share sheet:/).innerText();
    await browserPage.goto(sharedText.slice(sharedText.indexOf('http')));
    await pressButton(browserPage, 'Pay by card');
    await expect(browserPage.getByRole('heading', { name: '$68.80' })).toBeVisible();
    await pressButton(browserPage, 'Pay with a test card');

    await expect(browserPage.getByText('This invoice is paid.')).toBeVisible();
    await expect(phone.getByLabel('Balance due: $0.00')).toBeVisible();
    expect(await pullRecords(manager, 'invoice')).toMatchObject([
      { status: 'paid', paidMinor: 11880 },
    ]);
  },
);

test('an invoice sent offline is mailed with its final number', async ({
  manager,
  openPhone,
  request,
}) => {
  const email = createUniqueEmail();
  const page = await openPhone(manager, `/invoices/${await pushDraft(manager, email)}`);
  await expect(getText(page, 'Draft invoice')).toBeVisible();
  await setDeviceSwitch(page, 'Airplane mode', true);
  await pressButton(page, 'Send');
  await pressButton(page, 'Send email');
  await expect(getText(page, 'Number pending')).toBeVisible();
  await page.goto('/');

  await setDeviceSwitch(page, 'Airplane mode', false);

  await expect
    .poll(() => fetchMessages(STAND_INS_URL, email), { timeout: 60_000 })
    .toMatchObject([{ attachments: ['INV-0001.pdf'] }]);
  const [message] = await fetchMessages(STAND_INS_URL, email);
  const pdf = await request.get(
    `${STAND_INS_URL}/mailbox/messages/${message?.index}/attachments/0`,
  );
  const pdfText = execFileSync('pdftotext', ['-', '-'], { input: await pdf.body() }).toString();
  for (const expectedText of ['INV-0001', '<b>Maya Alvarez', '$118.80', '/pay/']) {
    expect(pdfText).toContain(expectedText);
  }
});
