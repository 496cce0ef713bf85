import type { ReactNode } from 'react';

import { ComposeScreen } from '@/components/messages/ComposeScreen';

export default function TextContactScreen(): ReactNode {
  return <ComposeScreen isEmail={false} />;
}
