import type { AddressBookGateway } from '../addressBook';

export const deviceAddressBook: AddressBookGateway = {};
