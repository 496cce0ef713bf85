import { deviceAddressBook } from '../addressBook';

const mockContact = { patch: jest.fn(), getPhones: jest.fn(), getEmails: jest.fn() };

jest.mock('expo-contacts', () => ({
  ContactField: {},
  ContactsSortOrder: {},
  Contact: Object.assign(
    jest.fn(() => mockContact),
    { getAllDetails: jest.fn(), create: jest.fn() },
  ),
  getPermissionsAsync: jest.fn(),
}));

const { Contact, getPermissionsAsync } = jest.requireMock('expo-contacts');

test.each([
  [{ status: 'granted', accessPrivileges: 'all' }, 'granted'],
  [{ status: 'granted', accessPrivileges: 'limited' }, 'limited'],
  [{ status: 'undetermined', accessPrivileges: 'none' }, 'undetermined'],
  [{ status: 'denied' }, 'denied'],
])('the permission response %j is %s', async (response, expected) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await deviceAddressBook.getPermission()).toBe(expected);
});

test('an entry has a joined address and no fax number', async () => {
  Contact.getAllDetails.mockResolvedValue([
    {
      id: '7',
      givenName: 'Maya',
      familyName: null,
      company: null,
      phones: [
        { label: 'faxWork', number: '5125550199' },
        { label: 'mobile', number: '5125550142' },
      ],
      emails: [],
      addresses: [{ street: '600 Congress Ave', city: 'Austin', region: 'TX', postcode: '78701' }],
    },
  ]);

  expect(await deviceAddressBook.listEntries()).toMatchObject([
    {
      id: '7',
      lastName: '',
      phones: ['5125550142'],
      address: '600 Congress Ave, Austin, TX 78701',
    },
  ]);
});

test('a name update patches no other field', async () => {
  await deviceAddressBook.updateEntry('7', { lastName: 'Chen' });

  expect(mockContact.patch.mock.lastCall).toStrictEqual([{ familyName: 'Chen' }]);
});

test('a number update lists every existing number, so that none is deleted', async () => {
  mockContact.getPhones.mockResolvedValue([
    { id: 'fax', label: 'faxWork', number: '5125550199' },
    { id: 'mobile', label: 'mobile', number: '5125550142' },
  ]);

  await deviceAddressBook.updateEntry('7', { phones: ['+15125550143', '+14155550111'] });

  expect(mockContact.patch).toHaveBeenLastCalledWith({
    phones: [
      { id: 'fax', number: '5125550199' },
      { id: 'mobile', number: '+15125550143' },
      { label: 'work', number: '+14155550111' },
    ],
  });
});

test('an email update retains the other emails', async () => {
  mockContact.getEmails.mockResolvedValue([
    { id: 'first' },
    { id: 'second', address: 'maya@home.example' },
  ]);

  await deviceAddressBook.updateEntry('7', { email: 'maya@roofing.example' });

  expect(mockContact.patch).toHaveBeenLastCalledWith({
    emails: [
      { id: 'first', address: 'maya@roofing.example' },
      { id: 'second', address: 'maya@home.example' },
    ],
  });
});
