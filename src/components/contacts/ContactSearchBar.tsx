import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '@/hooks/useDisclosure';
import { useContactList, useContactLists } from '@/hooks/useLists';
import { setContactFilter, useContactFilterStore } from '@/stores/contactFilter';

import {
  Button,
  HeaderPill,
  IconButton,
  OptionSheet,
  Row,
  SearchField,
  Touchable,
} from '../common';
import { buildListOption } from '../lists/ListSize';

export function ContactSearchBar(): ReactNode {
  const { t } = useTranslation();
  const { query, listId } = useContactFilterStore();
  const { data: selectedList, isFetching } = useContactList(listId);
  const lists = useContactLists().data ?? [];
  const sheet = useDisclosure();

  const isListDeleted = listId !== null && selectedList === null && !isFetching;
  useEffect(() => {
    if (isListDeleted) setContactFilter({ listId: null });
  }, [isListDeleted]);

  function selectList(selectedId: string | null): void {
    setContactFilter({ listId: selectedId });
  }

  function openRoute(route: '/lists' | '/lists/new'): void {
    sheet.close();
    router.push(route);
  }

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
            onPress={() => selectList(null)}
          >
            <HeaderPill label={selectedList.name} trailingIcon="close" />
          </Touchable>
        </Row>
      )}
      <OptionSheet<string | null>
        title={t('contacts.chooseList')}
        icon="albums-outline"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={[{ value: null, label: t('contacts.allContacts') }, ...lists.map(buildListOption)]}
        value={listId}
        onChange={selectList}
      >
        <Row gap={8}>
          <Button
            fill
            variant="outline"
            label={t('lists.manage')}
            onPress={() => openRoute('/lists')}
          />
          <Button fill label={t('lists.new')} onPress={() => openRoute('/lists/new')} />
        </Row>
      </OptionSheet>
    </>
  );
}
