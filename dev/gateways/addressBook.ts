import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { type AddressBookEntry, EMPTY_FIELDS } from '@/domain/addressBook';
import type { AddressBookGateway } from '@/gateways/addressBook';

import { isPermissionDenied } from '../deviceStore';
import { createFakePermission } from './permissionGateway';

const SAMPLE_FIELDS: Partial<AddressBookEntry>[] = [
  { firstName: 'Aisha', lastName: 'Rahman', company: 'Rahman Dental', phones: ['(737) 555-0161'] },
  {
    firstName: 'Ben',
    lastName: 'Castellano',
    company: 'Castellano Catering',
    phones: ['737-555-0162', '737-555-0163'],
    email: 'ben@castellano.example',
    address: '1108 E 6th St, Austin, TX 78702',
    city: 'Austin',
  },
  { firstName: 'Chloé', lastName: 'Marchand', phones: ['+44 20 7946 0321'] },
  { firstName: 'Dad', phones: ['7375550164'] },
  { firstName: 'Grace', lastName: 'Whitlock', email: 'grace@whitlocklaw.example' },
  { firstName: 'Héctor', lastName: 'Salinas', company: 'Salinas Paving', phones: ['737.555.0165'] },
  { firstName: 'Noor', lastName: 'Haddad', company: 'Cedar Books', phones: ['+1 737 555 0166'] },
  { firstName: 'Walter', lastName: 'Brandt', phones: ['(737) 555-0167'] },
];

export function buildEntry(id: string, fields: Partial<AddressBookEntry>): AddressBookEntry {
  return { ...EMPTY_FIELDS, address: '', city: '', ...fields, id };
}

/** The simulated phone's address book. */
export const useAddressBookStore = create<{ entries: AddressBookEntry[] }>()(
  persist(
    () => ({ entries: SAMPLE_FIELDS.map((fields, index) => buildEntry(String(index), fields)) }),
    { name: 'callstride.dev.addressBook', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

function getEntries(): AddressBookEntry[] {
  if (isPermissionDenied('contacts')) throw new Error('permission=contacts is denied');
  return useAddressBookStore.getState().entries;
}

export const fakeAddressBook: AddressBookGateway = {
  ...createFakePermission('contacts'),
  listEntries: async () => getEntries(),
  async createEntry(fields) {
    const entry = buildEntry(crypto.randomUUID(), fields);
    useAddressBookStore.setState({ entries: [...getEntries(), entry] });
    return entry.id;
  },
  async updateEntry(entryId, patch) {
    useAddressBookStore.setState({
      entries: getEntries().map((entry) => (entry.id === entryId ? { ...entry, ...patch } : entry)),
    });
  },
  extendAccess: async () => undefined,
  subscribeToEntries: (listener) => useAddressBookStore.subscribe(() => listener()),
};
