import type { ReactNode } from 'react';

import { ComposeScreen } from '@/components/messages/ComposeScreen';

export default function EmailContactScreen(): ReactNode {
  return <ComposeScreen isEmail />;
}
