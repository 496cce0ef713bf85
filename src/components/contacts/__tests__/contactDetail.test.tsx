import { screen, waitFor } from '@testing-library/react-native';

import { buildContact, buildSyncedFields, MEMBER_ID, PAST_TIMESTAMP } from '@dev/testing/records';
import { fillField, pressControl, renderApp } from '@dev/testing/renderApp';

const contact = buildContact({ phones: ['+15125550142'] });

function renderContact() {
  return renderApp(`/contacts/${contact.id}`, { records: { contact: [contact] } });
}

test('a stage change appears on the timeline', async () => {
  await renderContact();

  await pressControl('Stage: Lead');
  await pressControl(/Client/, 'radio');

  expect(await screen.findByText('Moved to Clients')).toBeOnTheScreen();
});

test('a note appears on the timeline', async () => {
  await renderContact();

  await pressControl('Note');
  await fillField('Note', 'Prefers mornings');
  await pressControl('Save note');

  expect(await screen.findByText('Prefers mornings')).toBeOnTheScreen();
});

test('marking Do not call lists the number for the organization', async () => {
  const { api } = await renderContact();

  await pressControl('More');
  await pressControl('Do not call');

  await waitFor(() =>
    expect(api.getRecords('dncEntry')).toMatchObject([{ phone: '+15125550142' }]),
  );
});

test('a confirmed deletion reaches the server', async () => {
  const { api } = await renderContact();

  await pressControl('More');
  await pressControl('Delete');
  await pressControl('Delete contact');

  await waitFor(() => expect(api.getRecords('contact')).toEqual([]));
});

test('older activity loads on demand', async () => {
  const { api } = await renderContact();
  const note = {
    ...buildSyncedFields(),
    repId: MEMBER_ID,
    contactId: contact.id,
    type: 'note',
    at: PAST_TIMESTAMP,
    meta: { note: 'Met at the expo' },
  };
  api.setRoute(`GET /contacts/${contact.id}/activities`, () => ({
    activities: [note],
    hasMore: false,
  }));

  await pressControl('Show older activity');

  expect(await screen.findByText('Met at the expo')).toBeOnTheScreen();
});

test('a missing contact is explained', async () => {
  await renderApp('/contacts/unknown-id');

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
