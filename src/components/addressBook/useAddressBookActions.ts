import type { Tile } from '../common';

export function useSaveToPhoneActions(_contactId: string): Tile[] {
  return [];
}

export function useAddressBookMenuActions(): Tile[] {
  return [];
}
