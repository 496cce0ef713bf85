import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { browserFiles } from '@dev/gateways/files';
import { createSignedInDevice } from '@dev/testing/device';
import { buildInvoice, buildItem, buildPayment, ISSUED_FIELDS } from '@dev/testing/invoiceRecords';
import { buildContact } from '@dev/testing/records';
import { fillField, launchApp, pressControl, renderApp } from '@dev/testing/renderApp';

const contact = buildContact();
const draft = buildInvoice({ contactId: contact.id });
const sentInvoice = { ...draft, ...ISSUED_FIELDS };

function renderEditor(items = []) {
  return renderApp(`/invoices/new?contactId=${contact.id}`, {
    records: { contact: [contact], item: items },
  });
}

function renderDetail(invoice, { paidMinor, ...options } = {}) {
  const payment = paidMinor
    ? [buildPayment({ invoiceId: invoice.id, amountMinor: paidMinor })]
    : [];
  return renderApp(`/invoices/${invoice.id}`, {
    ...options,
    records: { contact: [contact], invoice: [invoice], payment },
  });
}

async function addItem(name) {
  await pressControl('Add item');
  await pressControl(name);
}

test('a saved item appears in the list with its price', async () => {
  await renderApp('/items');
  await pressControl('New item');
  await fillField('Name', 'Smoke alarm');
  await fillField('Unit price', '49.5');

  await pressControl('Save item');

  expect(await screen.findByText('$49.50')).toBeOnTheScreen();
});

test('an invoice without lines gets an inline error', async () => {
  await renderEditor();

  await pressControl('Save draft');

  expect(await screen.findByText('Add at least one item or custom line.')).toBeOnTheScreen();
});

test.each([
  ['Unit price', '-5', 'Enter a valid amount, zero or more.'],
  ['Discount', '50.01', "Can't be more than the subtotal."],
])('%s %s gets an inline error and stays in the form', async (label, text, expectedError) => {
  await renderEditor([buildItem({ name: 'Smoke alarm', unitPriceMinor: 5000 })]);
  await addItem(/Smoke alarm/);
  await fillField(label, text);

  await pressControl('Save draft');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
});

test('choosing between the tax rates of two items updates the total', async () => {
  await renderEditor([
    buildItem({ name: 'Smoke alarm', unitPriceMinor: 5000, taxRatePct: 8 }),
    buildItem({ name: 'Inspection', unitPriceMinor: 5000, taxRatePct: 0 }),
  ]);
  await addItem(/Smoke alarm/);
  await addItem(/Inspection/);

  await pressControl(/8%/, 'radio');

  expect(await screen.findByLabelText('Invoice total: $108.00')).toBeOnTheScreen();
});

test('a void invoice offers no payment', async () => {
  await renderDetail(sentInvoice);

  await pressControl('Void invoice');
  await pressControl('Void');

  expect(await screen.findByLabelText('Balance due: $0.00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record payment' })).toBeNull();
});

test('a manager reverses a mistyped payment', async () => {
  await renderDetail(sentInvoice, { paidMinor: 5000 });

  await pressControl('Reverse payment');
  await pressControl('Reverse');

  expect(await screen.findByLabelText('Balance due: $118.80')).toBeOnTheScreen();
});

test('an overpayment is flagged', async () => {
  await renderDetail(sentInvoice, { paidMinor: 12000 });

  expect(await screen.findByText('Overpaid by $1.20')).toBeOnTheScreen();
});

test('the pay link explains that cards are not set up', async () => {
  await renderDetail(sentInvoice, { organization: { cardPaymentsEnabled: false } });

  await pressControl(/Share pay link/);

  expect(await screen.findByText(/Card payments aren't set up/)).toBeOnTheScreen();
});

test('a customer without an email gets the numbered PDF through the share sheet', async () => {
  const shareFile = jest.fn();
  const { api, socket } = await renderDetail(draft, {
    gateways: { files: { ...browserFiles, shareFile } },
  });
  await pressControl('Send');
  await pressControl('Share PDF');
  await screen.findByText(/You can share the PDF once/);

  api.saveRecord('invoice', sentInvoice);
  act(() => void socket.emit('changed'));
  await screen.findAllByText('INV-0001 is ready to share.');
  fireEvent.press(screen.getAllByRole('button', { name: 'Share PDF' })[0]);

  await waitFor(() => expect(shareFile.mock.calls).toMatchObject([[{ name: 'INV-0001.pdf' }]]));
});

test('the finance report offers a call and the pay link for an overdue invoice', async () => {
  const device = await createSignedInDevice({ records: { contact: [contact] } });
  const totals = { invoicedMinor: 11880, paidMinor: 5000, outstandingMinor: 6880 };
  device.api.setRoute('GET /reports/finance', () => ({
    ...totals,
    buckets: [{ ...totals, startDate: '2020-01-06', endDate: '2020-01-06' }],
    overdueMinor: 6880,
    overdueCount: 1,
    overdueInvoices: [{ ...sentInvoice, dueAt: '2020-01-20', balanceMinor: 6880 }],
  }));

  await launchApp(device, '/finance');

  expect(await screen.findByRole('button', { name: 'Call Maya Alvarez' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share pay link' })).toBeOnTheScreen();
});
