import { create } from 'zustand';

import type { ContactFilter } from '@/services/contactQueries';

import { resetOnSessionChange } from './session';

/** The tab, search text and list of the Contacts screen. */
export const useContactFilterStore = create<Required<ContactFilter>>(() => ({
  stage: 'lead',
  query: '',
  listId: null,
}));

resetOnSessionChange(useContactFilterStore);

export function setContactFilter(filter: ContactFilter): void {
  useContactFilterStore.setState(filter);
}
