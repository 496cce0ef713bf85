import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCallOutline } from 'react-icons/io5';

import { api } from '../api/client';
import { useApiQuery } from '../api/queries';
import { Pill } from '../components/badges';
import { Card } from '../components/Page';
import { EmptyState, QueryView } from '../components/states';
import { useFormat } from '../hooks/useSession';

export function CampaignProgress(): ReactNode {
  const { t } = useTranslation();
  const { formatMemberName } = useFormat();
  const query = useApiQuery(['campaigns'], () => api.request('get', '/campaigns'));
  return (
    <Card title={t('tabs.campaigns')}>
      {query.data?.campaigns.length === 0 && (
        <EmptyState icon={IoCallOutline} message={t('dashboard.noCampaigns')} />
      )}
      <QueryView query={query}>
        {({ campaigns }) =>
          campaigns.map(({ id, name, ownerId, mode, status, cursor, queueLength }) => (
            <div key={id} className="stack dense">
              <div className="row">
                <div className="fill">
                  <strong className="truncate">{name}</strong>
                  <small>
                    {[
                      formatMemberName(ownerId),
                      t(`dialModes.${mode}`),
                      t('campaigns.doneCount', { doneCount: cursor, totalCount: queueLength }),
                    ].join(' · ')}
                  </small>
                </div>
                <Pill
                  hue={status === 'active' ? 'green' : 'amber'}
                  label={t(`campaignStatuses.${status}`)}
                />
              </div>
              <progress aria-label={name} value={cursor} max={queueLength} />
            </div>
          ))
        }
      </QueryView>
    </Card>
  );
}
