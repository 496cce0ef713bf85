import { and, eq, sql } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { type Item, itemEntity, items } from '@/db/schema';
import type { ItemDetails } from '@/domain/moneyForms';
import { normalizeSearchText } from '@/domain/search';

import type { ServiceContext } from './context';
import { commitAction } from './sync/action';

export function searchItems(db: Db, query: string, limit: number): Promise<Item[]> {
  const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return db
    .select()
    .from(items)
    .where(and(...terms.map((term) => sql`instr(${items.searchText}, ${term})`)))
    .orderBy(items.searchText)
    .limit(limit);
}

export async function countItems(db: Db): Promise<number> {
  return db.$count(items);
}

export async function findItem(db: Db, itemId: string): Promise<Item | null> {
  return (await db.select().from(items).where(eq(items.id, itemId)).get()) ?? null;
}

/** Creates an item, or writes the fields of `details` that differ from `item`. */
export function saveItem(
  context: ServiceContext,
  { item, details, newItemId }: { item: Item | null; details: ItemDetails; newItemId?: string },
): Promise<void> {
  return commitAction(context, (action) => {
    if (!item) {
      action.createRecord(itemEntity, details, newItemId);
      action.logActivity({ type: 'create', meta: { event: 'itemCreated', label: details.name } });
    } else if (action.updateRecord(itemEntity, item, details).length > 0) {
      action.logActivity({ type: 'edit', meta: { event: 'itemEdited', label: details.name } });
    }
  });
}

export function deleteItem(context: ServiceContext, item: Item): Promise<void> {
  return commitAction(context, (action) => {
    action.deleteRecord(itemEntity, item);
    action.logActivity({ type: 'delete', meta: { event: 'itemDeleted', label: item.name } });
  });
}
