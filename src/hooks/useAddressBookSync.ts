export function useAddressBookSync(): void {}
