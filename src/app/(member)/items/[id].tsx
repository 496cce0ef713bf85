import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/common';
import { ItemForm } from '@/components/items/ItemForm';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { findItem } from '@/services/items';

export default function EditItemScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLocalQuery(['item', id], (db) => findItem(db, id));
  return (
    <RecordLoader title={t('items.edit')} query={query}>
      {(item) => <ItemForm item={item} />}
    </RecordLoader>
  );
}
