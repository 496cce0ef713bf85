import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeSearchText } from '@/domain/search';

import { NoResultsState } from './EmptyState';
import { SearchField } from './SearchField';
import { Text } from './Text';

export const SEARCH_THRESHOLD = 12;
const MAX_VISIBLE_ITEMS = 25;

interface SearchableItemsProps<Item> {
  items: readonly Item[];
  getSearchText(item: Item): string;
  children(visibleItems: readonly Item[]): ReactNode;
}

/** For a sheet, which is not virtualized: adds a search field to a long list and limits its rows. */
export function SearchableItems<Item>({
  items,
  getSearchText,
  children: renderItems,
}: SearchableItemsProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  if (items.length <= SEARCH_THRESHOLD) return renderItems(items);

  const term = normalizeSearchText(query.trim());
  const matches = items.filter((item) => normalizeSearchText(getSearchText(item)).includes(term));
  return (
    <>
      <SearchField
        placeholder={t('common.search')}
        value={query}
        onChange={setQuery}
        isOnHeader={false}
      />
      {renderItems(matches.slice(0, MAX_VISIBLE_ITEMS))}
      {matches.length === 0 && <NoResultsState onClear={() => setQuery('')} />}
      {matches.length > MAX_VISIBLE_ITEMS && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('common.searchForMore')}
        </Text>
      )}
    </>
  );
}
