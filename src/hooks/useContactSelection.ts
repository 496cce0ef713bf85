import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { MAX_BULK_CONTACTS } from '@/domain/contacts';
import type { ContactFilter } from '@/services/contactQueries';
import { listSelectableIds } from '@/services/contactSelection';

import { useAction } from './useAction';

export interface ContactSelection {
  /** Null outside selection mode. A selection outlasts a change of the filter. */
  selectedIds: ReadonlySet<string> | null;
  startSelection(): void;
  endSelection(): void;
  /** Also starts selection mode. */
  toggleContact(contactId: string): void;
  selectAll(): void;
}

export function useContactSelection(filter: ContactFilter): ContactSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;
  const selectAll = useAction(({ database }) => listSelectableIds(database.db, filter), {
    onSuccess: (contactIds) => setSelectedIds((previousIds) => addIds(previousIds, contactIds)),
  });

  const toggleContact = useCallback((contactId: string) => {
    setSelectedIds((previousIds) => {
      const remainingIds = new Set(previousIds);
      return remainingIds.delete(contactId) ? remainingIds : addIds(previousIds, [contactId]);
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedIds,
    startSelection: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
    toggleContact,
    selectAll: selectAll.run,
  };
}

function addIds(selectedIds: ReadonlySet<string> | null, addedIds: string[]): Set<string> {
  const ids = new Set([...(selectedIds ?? []), ...addedIds]);
  return new Set([...ids].slice(0, MAX_BULK_CONTACTS));
}
