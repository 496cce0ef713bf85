// Each action calls the service that a screen calls, on a random record of the phone.
import { faker } from '@faker-js/faker/locale/en';

import { contacts, invoices, payments, tasks } from '@/db/schema';
import { listMembers } from '@/services/account';
import { postAssignment } from '@/services/api/assignments';
import { logCallOutcome } from '@/services/callOutcomes';
import { createPendingCall, findPendingCall } from '@/services/calls';
import { createContact, deleteContact, setContactDnc, updateContact } from '@/services/contacts';
import { emailInvoice } from '@/services/invoiceEmails';
import * as invoiceService from '@/services/invoices';
import { createTask, setTaskDone } from '@/services/tasks';

/** Builds an action on one random row of `table`. It does nothing if the table is empty. */
function withRandomRow(table, runAction) {
  return async (session) => {
    const rows = await session.database.db.select().from(table).orderBy(table.id);
    if (rows.length > 0) await runAction(session, faker.helpers.arrayElement(rows));
  };
}

async function pickMemberId(session) {
  return faker.helpers.arrayElement(await listMembers(session.database.db)).id;
}

function buildPhones() {
  return [`+1512555010${faker.number.int(9)}`];
}

function buildInvoiceDetails(contactId) {
  const unitPriceMinor = faker.number.int({ min: 100, max: 20_000 });
  const lines = [{ itemId: null, description: 'Inspection', qty: 2, unitPriceMinor }];
  return { contactId, lines, discountMinor: 0, taxRatePct: 8.25, dueAt: '2027-03-01', note: '' };
}

export function addContact(session) {
  const name = { firstName: faker.person.firstName(), lastName: faker.person.lastName() };
  return createContact(session, { ...name, phones: buildPhones() });
}

export const reassignContact = withRandomRow(contacts, async (session, { id }) =>
  postAssignment(session.api, [id], [await pickMemberId(session)]),
);

export const addInvoice = withRandomRow(contacts, (session, { id }) =>
  invoiceService.createInvoice(session, buildInvoiceDetails(id)),
);

const editContact = withRandomRow(contacts, async (session, { id }) => {
  const fields = faker.helpers.arrayElement([
    { company: faker.company.name() },
    { company: faker.company.name(), notes: faker.lorem.sentence() },
    { notes: faker.lorem.sentence() },
    { phones: buildPhones() },
    // The server rejects this edit from a rep.
    { ownerId: await pickMemberId(session) },
  ]);
  await updateContact(session, { contactId: id, fields });
});

const removeContact = withRandomRow(contacts, (session, { id }) => deleteContact(session, id));

const toggleOptOut = withRandomRow(contacts, (session, { id, dnc }) =>
  setContactDnc(session, { contactId: id, isBlocked: !dnc }),
);

const callContact = withRandomRow(contacts, async (session, { id }) => {
  const call =
    (await findPendingCall(session.database.db)) ??
    (await createPendingCall(session, { contactId: id }));
  await logCallOutcome(session, {
    callId: call.id,
    outcome: faker.helpers.arrayElement(['connected', 'voicemail', 'no_answer']),
    note: faker.lorem.sentence(),
    isOptOut: faker.datatype.boolean(0.1),
  });
});

const addTask = withRandomRow(contacts, (session, { id }) =>
  createTask(session, {
    title: 'Follow up',
    contactId: id,
    dueAt: '2027-03-01T15:00:00.000Z',
    remindMinutesBefore: 0,
  }),
);

const toggleTask = withRandomRow(tasks, (session, { id, done }) =>
  setTaskDone(session, { taskId: id, done: !done }),
);

const changeInvoice = withRandomRow(invoices, (session, { id: invoiceId, contactId }) => {
  const details = buildInvoiceDetails(contactId);
  return faker.helpers.arrayElement([
    () => invoiceService.updateInvoice(session, { invoiceId, details }),
    () => emailInvoice(session, { invoiceId, recipient: 'maya@customer.example' }),
    () => invoiceService.voidInvoice(session, invoiceId),
    () => invoiceService.deleteInvoice(session, invoiceId),
  ])();
});

const payInvoice = withRandomRow(invoices, (session, { id }) =>
  invoiceService.recordPayment(session, {
    invoiceId: id,
    amountMinor: faker.number.int({ min: 1, max: 20_000 }),
    method: 'cash',
    reference: '',
  }),
);

export const USER_ACTIONS = [
  { weight: 2, value: addContact },
  { weight: 12, value: editContact },
  { weight: 1, value: removeContact },
  { weight: 3, value: toggleOptOut },
  { weight: 6, value: callContact },
  { weight: 2, value: addTask },
  { weight: 2, value: toggleTask },
  { weight: 5, value: addInvoice },
  { weight: 7, value: changeInvoice },
  { weight: 5, value: payInvoice },
  // The server rejects a reversal from a rep.
  { weight: 2, value: withRandomRow(payments, invoiceService.reversePayment) },
];
