import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as z from 'zod/mini';

import { ItemForm } from '@/components/items/ItemForm';

export default function NewItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <ItemForm item={null} newItemId={z.guid().safeParse(id).data} />;
}
