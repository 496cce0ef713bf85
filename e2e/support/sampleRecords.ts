import { PORT_BASE } from './environment';
import { pushContact, pushRecord, pushStaticList } from './records';
import { type ApiAccount, createRepAccount } from '../../dev/accounts';

/** Creates one record for each route with an `[id]`. Their text is Spanish. */
export async function pushSampleRecords(manager: ApiAccount) {
  const createdAt = new Date().toISOString();
  await createRepAccount(PORT_BASE, manager, 'Inés Ortega');
  const contactId = await pushContact(manager);
  const listId = await pushStaticList(manager, 'Renovaciones', [contactId]);
  await pushRecord(manager, 'campaign', {
    name: 'Pólizas',
    listId,
    mode: 'sweep',
    status: 'active',
    queue: [contactId],
    createdAt,
    startedAt: createdAt,
  });
  await pushRecord(manager, 'task', { contactId, title: 'Enviar presupuesto', dueAt: createdAt });
  await pushRecord(manager, 'template', { name: 'Saludo', channel: 'sms', body: 'Hola' });
  await pushRecord(manager, 'item', { name: 'Instalación', unitPriceMinor: 1234550 });
  await pushRecord(manager, 'mediaAsset', {
    contactId,
    type: 'url',
    name: 'Folleto',
    mimeType: 'text/uri-list',
    sizeBytes: 0,
    url: 'https://acme.example/folleto',
    createdAt,
  });
  await pushRecord(manager, 'bulkSend', {
    channel: 'email',
    listName: 'Renovaciones',
    templateName: 'Saludo',
    createdAt,
  });
  const draft = {
    contactId,
    lines: [{ description: 'Instalación', qty: 1, unitPriceMinor: 1234550 }],
    dueAt: '2099-01-10',
    createdAt,
  };
  await pushRecord(manager, 'invoice', draft);
  const invoiceId = await pushRecord(manager, 'invoice', { ...draft, issuedAt: createdAt });
  await pushRecord(manager, 'payment', {
    invoiceId,
    amountMinor: 5000,
    method: 'cash',
    at: createdAt,
  });
}
