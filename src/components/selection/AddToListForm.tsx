import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContactList } from '@/db/schema';
import { MAX_SHORT_TEXT_LENGTH } from '@/domain/validation';
import { useAction } from '@/hooks/useAction';
import { useContactLists } from '@/hooks/useLists';
import { addContactsToList } from '@/services/contactSelection';

import { Button, ListRow, RowGroup, SearchableItems, TextInput } from '../common';
import { Field } from '../form';
import type { SelectionFormProps } from './TagsForm';
import { LIST_ICONS } from '../lists/ListCard';
import { ListSize } from '../lists/ListSize';

export function AddToListForm({ contactIds, onSuccess }: SelectionFormProps): ReactNode {
  const { t } = useTranslation();
  const staticLists = useContactLists().data?.filter((list) => list.kind === 'static') ?? [];
  const [typedName, setTypedName] = useState('');
  const name = typedName.trim();
  const addToList = useAction(addContactsToList, {
    successMessage: t('selection.addedToList'),
    onSuccess,
  });

  function renderLists(lists: readonly ContactList[]): ReactNode {
    if (lists.length === 0) return null;
    return (
      <RowGroup>
        {lists.map((list) => (
          <ListRow
            key={list.id}
            {...LIST_ICONS.static}
            title={list.name}
            detail={<ListSize listId={list.id} />}
            onPress={() => addToList.run({ contactIds, list })}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <SearchableItems items={staticLists} getSearchText={(list) => list.name}>
        {renderLists}
      </SearchableItems>
      <Field label={t('selection.newListName')}>
        <TextInput
          aria-label={t('selection.newListName')}
          value={typedName}
          onChangeText={setTypedName}
          maxLength={MAX_SHORT_TEXT_LENGTH}
        />
      </Field>
      <Button
        label={t('selection.createList')}
        isDisabled={name === ''}
        isLoading={addToList.isPending}
        onPress={() => addToList.run({ contactIds, list: { name } })}
      />
    </>
  );
}
