import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  Header,
  NoResultsState,
  RecordList,
  RecordLoader,
  Screen,
  SearchField,
} from '@/components/common';
import { renderSelectableRow } from '@/components/contacts/ContactRow';
import { LIST_ICONS } from '@/components/lists/ListCard';
import { ListMenuButton } from '@/components/lists/ListMenuButton';
import { ListShortcuts } from '@/components/lists/ListShortcuts';
import { useCriteriaText } from '@/components/lists/useCriteriaText';
import { SelectionHeader } from '@/components/selection/SelectionHeader';
import { SelectionToolbar } from '@/components/selection/SelectionToolbar';
import type { ContactList } from '@/db/schema';
import { useContactSearch, useStageCounts } from '@/hooks/useContacts';
import { useContactSelection } from '@/hooks/useContactSelection';
import { useContactList } from '@/hooks/useLists';

export default function ListScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader title={t('entities.contactList')} query={useContactList(id)}>
      {(list) => <ListMembers list={list} />}
    </RecordLoader>
  );
}

function ListMembers({ list }: { list: ContactList }): ReactNode {
  const { t } = useTranslation();
  const { describeList } = useCriteriaText();
  const [query, setQuery] = useState('');
  const listId = list.id;
  const contactSearch = useContactSearch({ listId, query });
  const selection = useContactSelection({ listId, query });
  const stageCounts = useStageCounts({ listId });
  const count = Object.values<number>(stageCounts ?? {}).reduce((sum, value) => sum + value, 0);
  const countText = stageCounts && t('contacts.count', { count });

  const searchField = (
    <SearchField placeholder={t('contacts.searchPlaceholder')} value={query} onChange={setQuery} />
  );
  const header = selection.selectedIds ? (
    <SelectionHeader selection={selection}>{searchField}</SelectionHeader>
  ) : (
    <Header
      title={list.name}
      subtitle={[countText, describeList(list)].filter(Boolean).join(' · ')}
      actions={<ListMenuButton list={list} onSelectContacts={selection.startSelection} />}
    >
      {searchField}
    </Header>
  );
  return (
    <Screen
      header={header}
      footer={selection.selectedIds && <SelectionToolbar selection={selection} list={list} />}
    >
      <RecordList
        {...contactSearch}
        scrollResetKey={query}
        header={
          contactSearch.query.data?.length && !query ? (
            <ListShortcuts listId={listId} isDisabled={selection.selectedIds !== null} />
          ) : undefined
        }
        renderRow={(contact) => renderSelectableRow(contact, selection)}
        emptyState={
          query ? <NoResultsState onClear={() => setQuery('')} /> : <EmptyListState list={list} />
        }
      />
    </Screen>
  );
}

function EmptyListState({ list: { kind } }: { list: ContactList }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...LIST_ICONS[kind]}
      title={t('lists.noMembers')}
      message={t(`emptyListMessages.${kind}`)}
      actions={[{ label: t('lists.openContacts'), onPress: () => router.dismissTo('/contacts') }]}
    />
  );
}
