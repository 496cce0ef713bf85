import { useEffect } from 'react';

import { hasUnsyncedContactEdits, syncAddressBook } from '@/services/addressBookSync';

import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

// The system reports one edit, or an account's own sync, as a series of change events.
const DEBOUNCE_DELAY_MS = 1000;

/** Syncs linked contacts at start-up and after a change on either side. */
export function useAddressBookSync(): void {
  const session = useSession();
  const { data: hasEdits, dataUpdatedAt } = useLocalQuery(
    ['unsyncedContactEdits'],
    hasUnsyncedContactEdits,
  );
  const editTimeMs = hasEdits ? dataUpdatedAt : null;

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleSync(): void {
      clearTimeout(timer);
      // A failed sync changes no snapshot, so the next one repeats it. "Sync now" reports errors.
      timer = setTimeout(() => syncAddressBook(session).catch(() => undefined), DEBOUNCE_DELAY_MS);
    }

    scheduleSync();
    const unsubscribe = session.gateways.addressBook.subscribeToEntries(scheduleSync);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [session, editTimeMs]);
}
