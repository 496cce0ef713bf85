import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '@/hooks/useDisclosure';
import { useContactLists } from '@/hooks/useLists';
import { setContactFilter, useContactFilterStore } from '@/stores/contactFilter';

import {
  HeaderPill,
  IconButton,
  Notice,
  OptionSheet,
  Row,
  SearchField,
  Touchable,
} from '../common';

export function ContactSearchBar(): ReactNode {
  const { t } = useTranslation();
  const { query, listId } = useContactFilterStore();
  const { data: lists = [] } = useContactLists();
  const sheet = useDisclosure();
  const selectedList = lists.find((list) => list.id === listId);
  return (
    <>
      <SearchField
        placeholder={t('contacts.searchPlaceholder')}
        value={query}
        onChange={(value) => setContactFilter({ query: value })}
        trailing={
          <IconButton
            icon={selectedList ? 'albums' : 'albums-outline'}
            color="onHeader"
            label={t('contacts.chooseList')}
            onPress={sheet.open}
          />
        }
      />
      {selectedList && (
        <Row>
          <Touchable
            aria-label={t('contacts.clearList', { name: selectedList.name })}
            hitSlop={8}
            style={{ flexShrink: 1 }}
            onPress={() => setContactFilter({ listId: null })}
          >
            <HeaderPill label={selectedList.name} trailingIcon="close" />
          </Touchable>
        </Row>
      )}
      <OptionSheet
        title={t('contacts.chooseList')}
        icon="albums-outline"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={[
          { value: null, label: t('contacts.allContacts') },
          ...lists.map((list) => ({
            value: list.id,
            label: list.name,
            detail: t('contacts.count', { count: list.contactCount }),
          })),
        ]}
        value={listId}
        onChange={(value) => setContactFilter({ listId: value })}
      >
        {lists.length === 0 && <Notice tone="info" message={t('contacts.noLists')} />}
      </OptionSheet>
    </>
  );
}
