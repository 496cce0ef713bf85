import {
  addContactsChangeListener,
  Contact,
  ContactField,
  type ContactPatch,
  ContactsSortOrder,
  type ContactsPermissionResponse,
  type ExistingPhone,
  getPermissionsAsync,
  type PartialContactDetails,
  requestPermissionsAsync,
} from 'expo-contacts';

import type { AddressBookEntry } from '@/domain/addressBook';

import type { AddressBookGateway } from '../addressBook';
import type { PermissionStatus } from '../permissionGateway';
import { subscribeToForeground } from './foreground';

// NOTE is absent because iOS requires an entitlement to read it.
const FIELDS = [
  ContactField.GIVEN_NAME,
  ContactField.FAMILY_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.ADDRESSES,
] as const;
const WORK_LABEL = 'work';

export const deviceAddressBook: AddressBookGateway = {
  getPermission: async () => convertPermission(await getPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestPermissionsAsync()),
  subscribeToPermission: subscribeToForeground,
  async listEntries() {
    const contacts = await Contact.getAllDetails(FIELDS, {
      sortOrder: ContactsSortOrder.GivenName,
    });
    return contacts.map(convertContact);
  },
  async createEntry({ firstName, lastName, company, phones, email, address, city }) {
    const cityPart = address.includes(city) ? '' : city;
    const contact = await Contact.create({
      givenName: firstName,
      familyName: lastName,
      company,
      phones: phones.map((number) => ({ label: WORK_LABEL, number })),
      emails: email ? [{ label: WORK_LABEL, address: email }] : [],
      addresses: address ? [{ label: WORK_LABEL, street: address, city: cityPart }] : [],
    });
    return contact.id;
  },
  async updateEntry(entryId, { firstName, lastName, company, phones, email }) {
    const contact = new Contact(entryId);
    await contact.patch({
      ...(firstName && { givenName: firstName }),
      ...(lastName && { familyName: lastName }),
      ...(company && { company }),
      ...(phones && { phones: await buildPhonesPatch(contact, phones) }),
      ...(email && { emails: await buildEmailsPatch(contact, email) }),
    });
  },
  async extendAccess() {
    await Contact.presentAccessPicker();
  },
  subscribeToEntries(listener) {
    const changeSubscription = addContactsChangeListener(listener);
    const unsubscribeFromForeground = subscribeToForeground(listener);
    return () => {
      changeSubscription.remove();
      unsubscribeFromForeground();
    };
  },
};

function convertPermission(response: ContactsPermissionResponse): PermissionStatus {
  return response.accessPrivileges === 'limited' ? 'limited' : response.status;
}

function convertContact(contact: PartialContactDetails<typeof FIELDS>): AddressBookEntry {
  const { street, city, region, postcode, country } = contact.addresses[0] ?? {};
  const addressParts = [street, city, `${region ?? ''} ${postcode ?? ''}`.trim(), country];
  return {
    id: contact.id,
    firstName: contact.givenName ?? '',
    lastName: contact.familyName ?? '',
    company: contact.company ?? '',
    phones: contact.phones.filter((phone) => !isFax(phone)).map((phone) => phone.number ?? ''),
    email: contact.emails[0]?.address ?? '',
    address: addressParts.filter(Boolean).join(', '),
    city: city ?? '',
  };
}

function isFax(phone: ExistingPhone): boolean {
  return /fax/i.test(phone.label ?? '');
}

// A list in a patch deletes the items that it omits, and Android rejects an item with only an id.
async function buildPhonesPatch(
  contact: Contact,
  numbers: string[],
): Promise<ContactPatch['phones']> {
  const existingPhones = await contact.getPhones();
  const editedPhones = existingPhones.filter((phone) => !isFax(phone)).slice(0, numbers.length);
  return [
    ...existingPhones.map((phone) => ({
      id: phone.id,
      number: numbers[editedPhones.indexOf(phone)] || phone.number,
    })),
    ...numbers.slice(editedPhones.length).map((number) => ({ label: WORK_LABEL, number })),
  ];
}

async function buildEmailsPatch(
  contact: Contact,
  address: string,
): Promise<ContactPatch['emails']> {
  const [firstEmail, ...otherEmails] = await contact.getEmails();
  return [
    firstEmail ? { id: firstEmail.id, address } : { label: WORK_LABEL, address },
    ...otherEmails.map((email) => ({ id: email.id, address: email.address })),
  ];
}
