import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { EMPTY_CRITERIA } from '@/domain/lists';
import type { DeviceOptions } from '@dev/testing/device';
import { buildContact, buildSyncedFields, PAST_TIMESTAMP } from '@dev/testing/records';
import { fillField, pressControl, renderApp } from '@dev/testing/renderApp';

const maya = buildContact({ firstName: 'Maya', city: 'Austin' });
const noah = buildContact({ firstName: 'Noah', city: 'Dallas' });
const austinList = {
  ...buildSyncedFields(),
  name: 'Austin leads',
  kind: 'dynamic' as const,
  criteria: { ...EMPTY_CRITERIA, cities: ['Austin'] },
  createdBy: '00000000-0000-4000-8000-000000000002',
  createdAt: PAST_TIMESTAMP,
};

function renderWithContacts(url: string, member?: DeviceOptions['member']) {
  return renderApp(url, { member, records: { contact: [maya, noah], contactList: [austinList] } });
}

async function startSelection() {
  fireEvent(await screen.findByText('Maya Alvarez'), 'longPress');
}

test('the live count follows the criteria', async () => {
  await renderWithContacts('/lists/new');
  await screen.findByText('2 contacts match');

  await pressControl('Dallas', 'checkbox');

  expect(await screen.findByText('1 contact matches')).toBeOnTheScreen();
});

test('a list needs a name', async () => {
  await renderWithContacts('/lists/new');

  await pressControl('Save list');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

test("a rep can neither edit nor assign a teammate's list", async () => {
  await renderWithContacts(`/lists/${austinList.id}`, { role: 'rep' });
  await screen.findByRole('button', { name: 'Start campaign' });
  expect(screen.queryByText('Assign')).toBeNull();

  await pressControl('List options');

  expect(await screen.findByText(/Only its creator or a manager/)).toBeOnTheScreen();
  expect(screen.queryByText('Delete list')).toBeNull();
});

test('Contacts stops filtering by a list that a teammate deletes', async () => {
  const { api, socket } = await renderWithContacts('/contacts');
  await pressControl('Choose a list');
  await pressControl(/Austin leads/, 'radio');
  await waitFor(() => expect(screen.queryAllByText('Noah Alvarez').length).toBe(0));

  api.removeRecord('contactList', austinList.id);
  act(() => void socket.emit('changed'));

  expect(await screen.findByText('Noah Alvarez')).toBeOnTheScreen();
});

test('a tag is added to the selected contact only', async () => {
  const { api } = await renderWithContacts('/contacts');
  await startSelection();

  await pressControl('Tag');
  await fillField('New tags', 'vip');
  await pressControl('Add tags');

  await waitFor(() =>
    expect(api.getRecords('contact').filter((contact) => contact.tags)).toMatchObject([
      { id: maya.id, tags: ['vip'] },
    ]),
  );
});

test('Select all and a stage change empty the tab', async () => {
  await renderWithContacts('/contacts');
  await startSelection();
  await pressControl('Select all');
  await screen.findByText('2 selected');

  await pressControl('Stage');
  await pressControl(/Client/, 'radio');

  expect(await screen.findByText('No leads yet')).toBeOnTheScreen();
});
