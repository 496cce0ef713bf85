import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, HeaderButton, RecordList, Screen, UnderlineTabs } from '@/components/common';
import { renderSelectableRow } from '@/components/contacts/ContactRow';
import { ContactSearchBar } from '@/components/contacts/ContactSearchBar';
import { ContactsEmptyState } from '@/components/contacts/ContactsEmptyState';
import { ContactsMenuButton } from '@/components/contacts/ContactsMenuButton';
import { SelectionHeader } from '@/components/selection/SelectionHeader';
import { SelectionToolbar } from '@/components/selection/SelectionToolbar';
import type { Stage } from '@/domain/apiTypes';
import { useContactSearch, useStageCounts } from '@/hooks/useContacts';
import { useContactSelection } from '@/hooks/useContactSelection';
import { useContactList } from '@/hooks/useLists';
import { setContactFilter, useContactFilterStore } from '@/stores/contactFilter';

const TAB_STAGES: Stage[] = ['client', 'lead', 'prospect', 'contact'];

export default function ContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const { stage, query, listId } = useContactFilterStore();
  const contactSearch = useContactSearch({ stage, query, listId });
  const stageCounts = useStageCounts({ query, listId });
  const selection = useContactSelection({ stage, query, listId });
  const { data: list } = useContactList(listId);

  const header = selection.selectedIds ? (
    <SelectionHeader selection={selection}>
      <ContactSearchBar />
    </SelectionHeader>
  ) : (
    <Header
      title={t('tabs.contacts')}
      count={stageCounts?.[stage]}
      hasBackButton={false}
      actions={
        <>
          <ContactsMenuButton onSelectContacts={selection.startSelection} />
          <HeaderButton
            icon="add"
            label={t('contacts.add')}
            isPrimary
            onPress={() => router.push('/contacts/new')}
          />
        </>
      }
    >
      <ContactSearchBar />
    </Header>
  );
  return (
    <Screen
      header={header}
      footer={selection.selectedIds && <SelectionToolbar selection={selection} list={list} />}
    >
      <UnderlineTabs
        options={TAB_STAGES.map((value) => ({ value, label: t(`stageTabs.${value}`) }))}
        value={stage}
        onChange={(value) => setContactFilter({ stage: value })}
      />
      <RecordList
        {...contactSearch}
        scrollResetKey={`${stage}/${listId}/${query}`}
        renderRow={(contact) => renderSelectableRow(contact, selection)}
        emptyState={stageCounts && <ContactsEmptyState stageCounts={stageCounts} />}
      />
    </Screen>
  );
}
