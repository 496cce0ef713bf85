import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/common';
import { Dialer } from '@/components/dialer/Dialer';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { findDialerView } from '@/services/dialer';

export default function DialerScreen(): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLocalQuery(['dialerView', id], (db) => findDialerView(db, id));
  return (
    <RecordLoader title={t('entities.campaign')} query={query}>
      {(view) =>
        view.campaign.ownerId === memberId && view.campaign.status !== 'draft' ? (
          <Dialer view={view} />
        ) : (
          <Redirect href={`/campaigns/${id}`} />
        )
      }
    </RecordLoader>
  );
}
