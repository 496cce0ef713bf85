import { screen, waitFor } from '@testing-library/react-native';

import { setPermissionDenied } from '@dev/deviceStore';
import { fakeAddressBook } from '@dev/gateways/addressBook';
import { buildContact } from '@dev/testing/records';
import { fillField, pressControl, renderApp } from '@dev/testing/renderApp';

const contact = buildContact();

test('a selected entry is imported with the chosen stage', async () => {
  const { api } = await renderApp('/address-book');

  await pressControl(/Aisha Rahman/, 'checkbox');
  await pressControl('Import 1 contact');
  await pressControl(/Client/, 'radio');

  await waitFor(() =>
    expect(api.getRecords('contact')).toMatchObject([{ firstName: 'Aisha', stage: 'client' }]),
  );
});

test('an edit to a contact that was saved to the phone reaches its entry', async () => {
  await renderApp(`/contacts/${contact.id}`, { records: { contact: [contact] } });
  await pressControl('More');
  await pressControl('Save to phone');
  await screen.findByText('Saved to your phone');

  await pressControl('Edit contact');
  await fillField('Last name', 'Chen');
  await pressControl('Save contact');

  await waitFor(async () =>
    expect((await fakeAddressBook.listEntries()).at(-1)).toMatchObject({ lastName: 'Chen' }),
  );
});

test.each([
  ['denied', 'Open Settings'],
  ['undetermined', 'Continue'],
  ['limited', 'Share more contacts'],
] as const)('with %s access, the screen offers %s', async (status, name) => {
  const addressBook = { ...fakeAddressBook, getPermission: async () => status };
  await renderApp('/address-book', { gateways: { addressBook } });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test("with access denied, the contact's menu hides Save to phone", async () => {
  setPermissionDenied('contacts', true);
  await renderApp(`/contacts/${contact.id}`, { records: { contact: [contact] } });

  await pressControl('More');

  await screen.findByRole('button', { name: 'New task' });
  await waitFor(() => expect(screen.queryByText('Save to phone')).not.toBeOnTheScreen());
});
