import type { ReactNode } from 'react';

import { ItemForm } from '@/components/items/ItemForm';

export default function NewItemScreen(): ReactNode {
  return <ItemForm item={null} />;
}
