import type { AddressBookGateway } from '@/gateways/addressBook';

export const fakeAddressBook: AddressBookGateway = {};
