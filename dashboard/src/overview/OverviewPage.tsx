import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPulseOutline } from 'react-icons/io5';

import { resolvePeriod } from '@/domain/periods';
import type { RepFigures } from '@/domain/reports';

import { CampaignProgress } from './CampaignProgress';
import { RepRanking } from './RepRanking';
import { api } from '../api/client';
import { useActivityReport, useApiQuery, useFinanceReport } from '../api/queries';
import { ActivityList } from '../components/ActivityList';
import { Card, Page, StatList } from '../components/Page';
import { EmptyState, QueryView } from '../components/states';
import { useFormat, useSession } from '../hooks/useSession';

export default function OverviewPage(): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useFormat();
  const today = resolvePeriod('today', useSession().organization.timeZone, new Date());
  const reportQuery = useActivityReport(today);
  const financeQuery = useFinanceReport(today);
  const feedQuery = useApiQuery(['feed'], () => api.request('get', '/activities'));
  return (
    <Page
      title={t('dashboard.overview')}
      subtitle={formatLongDate(today.startDate)}
      headerContent={
        <TodayStats reps={reportQuery.data?.reps} paidMinor={financeQuery.data?.paidMinor} />
      }
    >
      <div className="columns">
        <div className="stack">
          <Card title={t('dashboard.ranking')}>
            <QueryView query={reportQuery}>{({ reps }) => <RepRanking reps={reps} />}</QueryView>
          </Card>
          <CampaignProgress />
        </div>
        <Card title={t('dashboard.feed')}>
          <QueryView query={feedQuery}>
            {({ activities }) =>
              activities.length > 0 ? (
                <ActivityList activities={activities} />
              ) : (
                <EmptyState
                  icon={IoPulseOutline}
                  title={t('timeline.emptyTitle')}
                  message={t('dashboard.feedEmpty')}
                />
              )
            }
          </QueryView>
        </Card>
      </div>
    </Page>
  );
}

function TodayStats({ reps, paidMinor }: { reps?: RepFigures[]; paidMinor?: number }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatPercent } = useFormat();

  function sumFigure(key: 'callCount' | 'connectedCount' | 'checkInCount'): number {
    return (reps ?? []).reduce((total, rep) => total + rep[key], 0);
  }

  const callCount = sumFigure('callCount');
  return (
    <StatList
      stats={[
        { label: t('home.calls'), value: reps && formatNumber(callCount) },
        {
          label: t('campaigns.connectRate'),
          value: callCount > 0 ? formatPercent(sumFigure('connectedCount') / callCount) : undefined,
        },
        { label: t('checkIns.title'), value: reps && formatNumber(sumFigure('checkInCount')) },
        {
          label: t('finance.collected'),
          value: paidMinor === undefined ? undefined : formatMoney(paidMinor),
        },
      ]}
    />
  );
}
