import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { updateProfile } from '@/services/profile';
import { setOffline } from '@dev/deviceStore';
import { createSignedInDevice } from '@dev/testing/device';
import { HttpError } from '@dev/testing/inMemoryApi';
import { buildContact } from '@dev/testing/records';
import { launchApp, pressControl, renderApp } from '@dev/testing/renderApp';

async function createDeviceWithPendingEdit() {
  const device = await createSignedInDevice();
  await updateProfile(device.session, { name: 'Samuel Rivera' });
  return device;
}

async function renderIdleContactsScreen() {
  const device = await renderApp('/contacts');
  await screen.findByText('No leads yet');
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  return device;
}

test('an offline edit shows the banner with its count', async () => {
  const device = await createDeviceWithPendingEdit();
  setOffline(true);

  await launchApp(device, '/more');

  expect(await screen.findByText('Will send when online')).toBeOnTheScreen();
  expect(screen.getByText('1 pending')).toBeOnTheScreen();
});

test('reconnecting sends the queue', async () => {
  const device = await createDeviceWithPendingEdit();
  setOffline(true);
  await launchApp(device, '/more');
  await screen.findByText('1 pending');

  await act(async () => setOffline(false));

  await waitFor(() =>
    expect(device.api.getRecords('member')).toMatchObject([{ name: 'Samuel Rivera' }]),
  );
});

test('a socket event pulls new records', async () => {
  const { api, socket } = await renderIdleContactsScreen();
  api.saveRecord('contact', buildContact());

  socket.emit('changed');

  expect(await screen.findByText('Maya Alvarez')).toBeOnTheScreen();
});

test('returning to the foreground pulls new records', async () => {
  AppState.addEventListener.mockClear();
  const { api } = await renderIdleContactsScreen();
  api.saveRecord('contact', buildContact());

  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(await screen.findByText('Maya Alvarez')).toBeOnTheScreen();
});

test('a failed change can be retried', async () => {
  const device = await createDeviceWithPendingEdit();
  device.api.interceptOp = jest.fn().mockReturnValueOnce({ status: 403, code: 'forbidden' });
  await launchApp(device, '/settings/sync');
  await screen.findByText("You don't have permission to do this.");

  await pressControl('Retry');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('an expired token returns to sign-in with an explanation', async () => {
  const device = await createSignedInDevice();
  device.api.requestError = new HttpError(401, 'unauthorized');

  await launchApp(device, '/more');

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

test('sign-out warns about unsynced changes', async () => {
  const device = await createDeviceWithPendingEdit();
  setOffline(true);
  await launchApp(device, '/settings');
  await screen.findByText('1 pending');

  await pressControl('Sign out');

  expect(await screen.findByRole('heading', { name: '1 unsynced change' })).toBeOnTheScreen();
});
