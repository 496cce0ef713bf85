import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/db/schema';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { searchItems } from '@/services/items';

import { Button, Column, NoResultsState, Notice, QueryView, SearchField, Text } from '../common';
import { ItemRow } from './ItemRow';

const MAX_VISIBLE_ITEMS = 30;

interface ItemPickerProps {
  onSelect(item: Item): void;
  onCreate(): void;
}

/** The content of a sheet for choosing an item. */
export function ItemPicker({ onSelect, onCreate }: ItemPickerProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const itemsQuery = useLocalQuery(
    ['itemOptions', query],
    (db) => searchItems(db, query, MAX_VISIBLE_ITEMS),
    { keepsPreviousData: true },
  );
  const emptyState = query ? (
    <NoResultsState onClear={() => setQuery('')} />
  ) : (
    <Notice tone="info" title={t('items.emptyTitle')} message={t('items.emptyMessage')} />
  );
  return (
    <>
      <SearchField
        placeholder={t('items.search')}
        value={query}
        onChange={setQuery}
        isOnHeader={false}
      />
      <QueryView query={itemsQuery}>
        {(items) => (
          <Column gap={8}>
            {items.map((item) => (
              <ItemRow key={item.id} item={item} onPress={() => onSelect(item)} />
            ))}
            {items.length === 0 && emptyState}
            {items.length === MAX_VISIBLE_ITEMS && (
              <Text variant="secondary" color="textSecondary" align="center">
                {t('common.searchForMore')}
              </Text>
            )}
          </Column>
        )}
      </QueryView>
      <Button variant="outline" icon="add" label={t('items.new')} onPress={onCreate} />
    </>
  );
}
