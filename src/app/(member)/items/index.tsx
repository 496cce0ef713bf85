import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  Header,
  HeaderButton,
  NoResultsState,
  RecordList,
  Screen,
  SearchField,
} from '@/components/common';
import { ItemRow } from '@/components/items/ItemRow';
import { useLocalQuery, usePagedLocalQuery } from '@/hooks/useLocalQuery';
import { countItems, searchItems } from '@/services/items';

export default function ItemsScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const itemSearch = usePagedLocalQuery(['items', query], (db, limit) =>
    searchItems(db, query, limit),
  );
  const { data: itemCount } = useLocalQuery(['itemCount'], countItems);
  const createAction = { label: t('items.new'), onPress: () => router.push('/items/new') };
  const header = (
    <Header
      title={t('modules.items')}
      count={itemCount}
      actions={<HeaderButton icon="add" isPrimary {...createAction} />}
    >
      <SearchField placeholder={t('items.search')} value={query} onChange={setQuery} />
    </Header>
  );
  const emptyState = query ? (
    <NoResultsState onClear={() => setQuery('')} />
  ) : (
    <EmptyState
      icon="cube-outline"
      hue="amber"
      title={t('items.emptyTitle')}
      message={t('items.emptyMessage')}
      actions={[{ ...createAction, label: t('items.addFirst') }]}
    />
  );
  return (
    <Screen header={header}>
      <RecordList
        {...itemSearch}
        scrollResetKey={query}
        renderRow={(item) => (
          <ItemRow item={item} onPress={() => router.push(`/items/${item.id}`)} />
        )}
        emptyState={emptyState}
      />
    </Screen>
  );
}
