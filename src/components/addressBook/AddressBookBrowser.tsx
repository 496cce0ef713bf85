import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseSearchTerms } from '@/domain/search';
import { showToast } from '@/hooks/toast';
import { useAction } from '@/hooks/useAction';
import { useGateways } from '@/hooks/useGateways';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useAccount } from '@/hooks/useSession';
import { type EntryWithLink, listEntriesWithLinks } from '@/services/addressBook';
import { syncAddressBook } from '@/services/addressBookSync';

import {
  Button,
  Column,
  EmptyState,
  Header,
  HeaderButton,
  NoResultsState,
  Notice,
  RecordList,
  Row,
  Screen,
  SearchField,
  Text,
  UnderlineTabs,
} from '../common';
import { LinkedEntryRow, SelectableEntryRow } from './EntryRows';
import { ImportEntriesButton } from './ImportEntriesButton';

const TABS = ['unlinked', 'linked'] as const;

type Tab = (typeof TABS)[number];

export function AddressBookBrowser({ isLimited }: { isLimited: boolean }): ReactNode {
  const { t } = useTranslation();
  const { addressBook } = useGateways();
  const [tab, setTab] = useState<Tab>('unlinked');
  const [searchQuery, setSearchQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const query = useLocalQuery(['addressBookEntries'], (db) =>
    listEntriesWithLinks(db, addressBook),
  );
  const { refetch } = query;
  const extendAccess = useAction(addressBook.extendAccess, { onSuccess: () => void refetch() });
  const entries = filterEntries(query.data ?? [], tab, searchQuery);
  const areAllSelected = entries.every((entry) => selectedIds.has(entry.id));

  useEffect(() => addressBook.subscribeToEntries(() => void refetch()), [addressBook, refetch]);

  function setSelected(changedEntries: EntryWithLink[], isSelected: boolean): void {
    const ids = new Set(selectedIds);
    changedEntries.forEach(({ id }) => (isSelected ? ids.add(id) : ids.delete(id)));
    setSelectedIds(ids);
  }

  function showLinkedEntries(): void {
    setSelectedIds(new Set());
    setSearchQuery('');
    setTab('linked');
  }

  const header = (
    <Header title={t('settings.addressBook')} actions={<SyncNowButton />}>
      <SearchField
        placeholder={t('contacts.searchPlaceholder')}
        value={searchQuery}
        onChange={setSearchQuery}
      />
    </Header>
  );
  const listHeader = (
    <Column gap={8}>
      {isLimited && (
        <Notice tone="info" message={t('addressBook.limitedMessage')}>
          <Button variant="outline" label={t('addressBook.shareMore')} onPress={extendAccess.run} />
        </Notice>
      )}
      {entries.length > 0 && (
        <Row gap={8}>
          <Text variant="secondary" color="textSecondary" fill>
            {t(`addressBook.${tab}Hint`)}
          </Text>
          {tab === 'unlinked' && (
            <Button
              variant="link"
              label={t(areAllSelected ? 'addressBook.selectNone' : 'addressBook.selectAll')}
              onPress={() => setSelected(entries, !areAllSelected)}
            />
          )}
        </Row>
      )}
    </Column>
  );
  const emptyState = searchQuery ? (
    <NoResultsState onClear={() => setSearchQuery('')} />
  ) : (
    <EmptyState
      icon={tab === 'linked' ? 'link-outline' : 'book-outline'}
      hue="cyan"
      title={t(`addressBook.${tab}EmptyTitle`)}
      message={t(`addressBook.${tab}EmptyMessage`)}
    />
  );
  const footer = tab === 'unlinked' && (
    <ImportEntriesButton entryIds={selectedIds} onImported={showLinkedEntries} />
  );
  return (
    <Screen header={header} footer={footer}>
      <UnderlineTabs
        options={TABS.map((value) => ({ value, label: t(`addressBook.${value}Tab`) }))}
        value={tab}
        onChange={setTab}
      />
      <RecordList
        query={query.data ? { ...query, data: entries } : query}
        scrollResetKey={`${tab}/${searchQuery}`}
        header={listHeader}
        emptyState={emptyState}
        renderRow={(entry) =>
          entry.contactId ? (
            <LinkedEntryRow entry={entry} />
          ) : (
            <SelectableEntryRow
              entry={entry}
              isSelected={selectedIds.has(entry.id)}
              onChange={(isSelected) => setSelected([entry], isSelected)}
            />
          )
        }
      />
    </Screen>
  );
}

function SyncNowButton(): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const sync = useAction(syncAddressBook, {
    onSuccess(failedCount) {
      if (failedCount === 0) showToast('success', t('addressBook.upToDate'));
      else showToast('error', t('addressBook.updateFailed', { count: failedCount }));
    },
  });
  return (
    <HeaderButton
      icon="sync-outline"
      label={t('sync.syncNow')}
      isDisabled={isReadOnly || sync.isPending}
      onPress={sync.run}
    />
  );
}

function filterEntries(entries: EntryWithLink[], tab: Tab, searchQuery: string): EntryWithLink[] {
  const terms = parseSearchTerms(searchQuery);
  return entries.filter(
    ({ contactId, searchText }) =>
      (contactId ? 'linked' : 'unlinked') === tab &&
      terms.every((term) => searchText.includes(term)),
  );
}
