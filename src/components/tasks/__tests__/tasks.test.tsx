import { act, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '@/stores/session';
import { setPermissionDenied } from '@dev/deviceStore';
import { fakeNotifications } from '@dev/gateways/notifications';
import { buildContact } from '@dev/testing/records';
import { fillField, pressControl, renderApp } from '@dev/testing/renderApp';
import { buildTask } from '@dev/testing/taskRecords';

const contact = buildContact();
const task = buildTask({ title: 'Send the quote', contactId: contact.id, remindMinutesBefore: 5 });
const records = { contact: [contact], task: [task] };

function waitForPendingTitles(expectedTitles: string[]) {
  return waitFor(async () => {
    const notifications = await fakeNotifications.listPendingNotifications();
    expect(notifications.map(({ title }) => title)).toEqual(expectedTitles);
  });
}

test('Home shows 0 tasks if none is due today', async () => {
  await renderApp('/', { records });

  expect(await screen.findByText('0 tasks')).toBeOnTheScreen();
});

test('tasks are listed under their groups', async () => {
  const overdueTask = buildTask({ dueAt: '2020-02-03T15:00:00.000Z' });
  await renderApp('/tasks', { records: { task: [task, overdueTask] } });

  expect(await screen.findByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Upcoming' })).toBeOnTheScreen();
});

test('a task without a title is not saved', async () => {
  await renderApp('/tasks/new');

  await pressControl('Save task');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

test('a task created from a contact belongs to that contact', async () => {
  const { api } = await renderApp(`/tasks/new?contactId=${contact.id}`, {
    records: { contact: [contact] },
  });

  await fillField('Title', 'Visit the site');
  await pressControl('Save task');

  await waitFor(() =>
    expect(api.getRecords('task')).toMatchObject([
      { title: 'Visit the site', contactId: contact.id },
    ]),
  );
});

test('Undo returns a completed task to the list', async () => {
  await renderApp('/tasks', { records });
  await pressControl('Done: Send the quote', 'checkbox');
  await screen.findByText('Nothing to do');

  await pressControl('Undo');

  expect(await screen.findByText('Send the quote')).toBeOnTheScreen();
});

test('a call from a task passes the Do-Not-Call check', async () => {
  await renderApp('/tasks', { records: { contact: [{ ...contact, dnc: true }], task: [task] } });

  await pressControl('Call Maya Alvarez');

  expect(await screen.findByText('On Do-Not-Call list')).toBeOnTheScreen();
});

test('a notification follows an edit from another device', async () => {
  const { api, socket } = await renderApp('/tasks', { records });
  await waitForPendingTitles(['Send the quote']);

  api.saveRecord('task', { ...task, title: 'Send the contract' });
  act(() => void socket.emit('changed'));

  await waitForPendingTitles(['Send the contract']);
});

test('signing out cancels the notifications', async () => {
  await renderApp('/tasks', { records });
  await waitForPendingTitles(['Send the quote']);

  await act(() => signOut());

  await waitForPendingTitles([]);
});

test('with notifications denied, a reminder appears in the app and opens its task', async () => {
  setPermissionDenied('notifications', true);
  const dueAt = new Date(Date.now() + 60_000).toISOString();
  await renderApp('/more', { records: { task: [{ ...task, dueAt }] } });
  await screen.findByText('Reminder: Send the quote');

  await pressControl('Open');

  expect(await screen.findByDisplayValue('Send the quote')).toBeOnTheScreen();
});
