import type { ReactNode } from 'react';

import { ManagerBilling } from '@/components/billing/ManagerBilling';
import { RepBilling } from '@/components/billing/RepBilling';
import { useAccount } from '@/hooks/useSession';

export default function BillingScreen(): ReactNode {
  return useAccount().isManager ? <ManagerBilling /> : <RepBilling />;
}
