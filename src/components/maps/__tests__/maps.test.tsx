import { act, screen, waitFor } from '@testing-library/react-native';

import { POSITION_TIMEOUT_MS } from '@/services/location';
import { setPermissionDenied } from '@dev/deviceStore';
import { fakeGateways } from '@dev/gateways';
import { FAKE_POSITION } from '@dev/gateways/location';
import { buildContact } from '@dev/testing/records';
import { fillField, pressControl, renderApp } from '@dev/testing/renderApp';

const nearContact = buildContact({
  address: '1100 Congress Ave',
  city: 'Austin',
  lat: 30.2747,
  lng: -97.7404,
  geocodePrecision: 'postal',
});
const farContact = buildContact({
  firstName: 'Aaron',
  city: 'Waco',
  lat: 31.55,
  lng: -97.15,
  geocodePrecision: 'city',
});
const records = { contact: [farContact, nearContact] };

test('a check-in from a contact carries its position, accuracy and note', async () => {
  const { api } = await renderApp(`/check-in?contactId=${nearContact.id}`, { records });

  await fillField('Note (optional)', ' Roof survey ');
  await pressControl('Check in here');

  await waitFor(() =>
    expect(api.getRecords('checkIn')).toMatchObject([
      { ...FAKE_POSITION, contactId: nearContact.id, note: 'Roof survey' },
    ]),
  );
});

test('denied location offers the system settings', async () => {
  const system = { ...fakeGateways.system, openSettings: jest.fn() };
  setPermissionDenied('location', true);
  await renderApp('/check-in', { gateways: { system } });

  await pressControl('Open Settings');

  expect(system.openSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Check in here' })).toBeDisabled();
});

test('a slow fix times out, and Retry obtains a position', async () => {
  const getPosition = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => undefined))
    .mockResolvedValue(FAKE_POSITION);
  await renderApp('/check-in', {
    gateways: { location: { ...fakeGateways.location, getPosition } },
  });
  await screen.findByText('Finding your location…');

  await act(() => jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS));
  await screen.findByText(/took too long/);
  await pressControl('Retry');

  expect(await screen.findByText('Within 39 ft')).toBeOnTheScreen();
});

test.each([
  ['US', ['0.5 mi', '95 mi']],
  ['MX', ['742 m', '153 km']],
] as const)('nearby contacts in %s are listed at %j', async (country, expectedDistances) => {
  await renderApp('/map', { records, organization: { country } });

  await pressControl('Show list');

  const distances = await screen.findAllByText(/^[\d.]+ (mi|k?m)$/);
  expect(distances.map((element) => element.props.children)).toEqual(expectedDistances);
});

test('directions from a pressed pin use its address text', async () => {
  const map = { ...fakeGateways.map, openDirections: jest.fn() };
  await renderApp('/map', { records, gateways: { map } });

  await pressControl('Pin: Aaron Alvarez');
  await pressControl('Directions to Aaron Alvarez');

  await waitFor(() => expect(map.openDirections).toHaveBeenCalledWith('Waco'));
});

test('"Pin to my location" makes an approximate pin exact', async () => {
  const { api } = await renderApp(`/contacts/${nearContact.id}/map`, {
    records: { contact: [nearContact] },
  });
  await screen.findByText('Approximate');

  await pressControl('Pin to my location');

  expect(await screen.findByText('Exact pin')).toBeOnTheScreen();
  await waitFor(() =>
    expect(api.getRecords('contact')).toMatchObject([{ lat: FAKE_POSITION.lat }]),
  );
});

test('a map whose tiles never load is replaced by the address as text', async () => {
  const map = { ...fakeGateways.map, MapView: () => null };
  await renderApp(`/contacts/${nearContact.id}/map`, { records, gateways: { map } });
  await screen.findByText('Approximate');

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText(/The map can't load/)).toBeOnTheScreen();
  expect(screen.getByText('1100 Congress Ave, Austin')).toBeOnTheScreen();
});

test('a failed geocode shows "Address not found"', async () => {
  const contact = buildContact({ address: '1 Main St', geocodePrecision: 'not_found' });

  await renderApp(`/contacts/${contact.id}/map`, { records: { contact: [contact] } });

  expect(await screen.findByText('Address not found')).toBeOnTheScreen();
});
