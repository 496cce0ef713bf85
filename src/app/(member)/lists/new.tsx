import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListForm } from '@/components/lists/ListForm';
import { useAction } from '@/hooks/useAction';
import { createList } from '@/services/lists';

export default function NewListScreen(): ReactNode {
  const { t } = useTranslation();
  const saveList = useAction(createList, {
    successMessage: t('lists.saved'),
    onSuccess: (listId) => router.replace(`/lists/${listId}`),
  });
  return <ListForm isSaving={saveList.isPending} onSave={saveList.run} />;
}
