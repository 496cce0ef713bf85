import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/common';
import { ListForm } from '@/components/lists/ListForm';
import type { ContactList } from '@/db/schema';
import { useAction } from '@/hooks/useAction';
import { useContactList } from '@/hooks/useLists';
import { updateList } from '@/services/lists';

export default function EditListScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader title={t('lists.edit')} query={useContactList(id)}>
      {(list) => <ListEditor list={list} />}
    </RecordLoader>
  );
}

function ListEditor({ list }: { list: ContactList }): ReactNode {
  const { t } = useTranslation();
  // Comparing with the version that was opened preserves edits that sync in meanwhile.
  const [openedList] = useState(list);
  const saveList = useAction(updateList, {
    successMessage: t('lists.saved'),
    onSuccess: router.back,
  });
  return (
    <ListForm
      list={openedList}
      isSaving={saveList.isPending}
      onSave={(values) => saveList.run({ list: openedList, values })}
    />
  );
}
