export type AddressBookGateway = object;
