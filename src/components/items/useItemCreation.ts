import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Item } from '@/db/schema';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { findItem } from '@/services/items';

/** Returns a function that opens the form for a new item. `onCreate` runs once it is saved. */
export function useItemCreation(onCreate: (item: Item) => void): () => void {
  const session = useSession();
  const [itemId, setItemId] = useState('');
  const { data: item } = useLocalQuery(['createdItem', itemId], (db) => findItem(db, itemId));
  const reportItem = useEffectEvent(() => {
    if (item) onCreate(item);
  });

  useEffect(() => reportItem(), [item?.id]);

  return function openItemForm() {
    const newItemId = session.createId();
    setItemId(newItemId);
    router.push(`/items/new?id=${newItemId}`);
  };
}
