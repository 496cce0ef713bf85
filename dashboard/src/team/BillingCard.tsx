import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../api/client';
import { useApiQuery } from '../api/queries';
import { Card, StatList } from '../components/Page';
import { QueryView } from '../components/states';
import { useFormat } from '../hooks/useSession';

export function BillingCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const query = useApiQuery(['billing'], () => api.request('get', '/billing'));
  return (
    <Card title={t('modules.billing')}>
      <QueryView query={query}>
        {({ status, trialEndsAt, seatCount, usedSeatCount }) => (
          <StatList
            stats={[
              { label: t('dashboard.status'), value: t(`billingStatuses.${status}`) },
              { label: t('dashboard.seatsUsed'), value: formatNumber(usedSeatCount) },
              status === 'trial'
                ? { label: t('dashboard.trialEnds'), value: formatDate(trialEndsAt) }
                : { label: t('dashboard.seatsBought'), value: formatNumber(seatCount) },
            ]}
          />
        )}
      </QueryView>
      <p>{t('dashboard.billingHint')}</p>
    </Card>
  );
}
