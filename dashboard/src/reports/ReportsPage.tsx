import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Period } from '@/domain/periods';
import {
  buildActivitySlices,
  buildOutcomeSlices,
  getProductivityRatio,
  rankByProductivity,
  type RepFigures,
} from '@/domain/reports';
import { formatPeriod } from '@/i18n/reportText';
import { ACTIVITY_GROUP_HUES, OUTCOME_HUES } from '@/theme/hues';

import { DownloadButton } from './ChartCard';
import { PieCard } from './PieCard';
import { useProductivityColumns } from './useProductivityColumns';
import { useActivityReport } from '../api/queries';
import { DataTable } from '../components/DataTable';
import { PeriodPicker, RepFilter } from '../components/filters';
import { Card, Page } from '../components/Page';
import { QueryView } from '../components/states';
import { usePeriod } from '../hooks/usePeriod';
import { useFormat } from '../hooks/useSession';
import { useUrlParams } from '../hooks/useUrlParams';
import { useRepColumns } from '../overview/RepRanking';

export default function ReportsPage(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormat();
  const [{ rep }] = useUrlParams();
  const { period, preset } = usePeriod('week');
  const reportQuery = useActivityReport({ ...period, repId: rep });
  return (
    <Page
      title={t('modules.reports')}
      subtitle={formatPeriod(t, formatters, period)}
      actions={
        <>
          <PeriodPicker period={period} preset={preset} />
          <RepFilter />
        </>
      }
    >
      <QueryView query={reportQuery}>
        {(report) => (
          <>
            <div className="columns equal-height">
              <PieCard
                title={t('reports.outcomesTitle')}
                paramName="outcomes"
                labelHeader={t('reports.outcomeColumn')}
                emptyMessage={t('reports.noCalls')}
                period={period}
                slices={buildOutcomeSlices(report).map((slice) => ({
                  ...slice,
                  label: t(`outcomes.${slice.key}`),
                  hue: OUTCOME_HUES[slice.key],
                }))}
              />
              <PieCard
                title={t('reports.activityTitle')}
                paramName="activities"
                labelHeader={t('reports.activityColumn')}
                emptyMessage={t('reports.noActivity')}
                period={period}
                slices={buildActivitySlices(report).map((slice) => ({
                  ...slice,
                  label: t(`activityGroups.${slice.key}`),
                  hue: ACTIVITY_GROUP_HUES[slice.key],
                }))}
              />
            </div>
            <ProductivityCard period={period} reps={rankByProductivity(report.reps)} />
          </>
        )}
      </QueryView>
    </Page>
  );
}

function ProductivityCard({ period, reps }: { period: Period; reps: RepFigures[] }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const title = t('reports.productivity');
  const columns = [...useRepColumns(), ...useProductivityColumns<RepFigures>()];
  const csvRows = [
    [
      t('roles.rep'),
      t('home.calls'),
      t('home.connected'),
      t('checkIns.title'),
      t('dashboard.assignedColumn'),
      t('dashboard.workedColumn'),
      title,
    ],
    ...reps.map((rep) => {
      const ratio = getProductivityRatio(rep);
      return [
        rep.name,
        rep.callCount,
        rep.connectedCount,
        rep.checkInCount,
        rep.assignedCount,
        rep.workedCount,
        ratio === null ? '' : formatPercent(ratio),
      ];
    }),
  ];
  return (
    <Card
      title={title}
      actions={<DownloadButton title={title} period={period} csvRows={csvRows} />}
    >
      <DataTable label={title} columns={columns} data={reps} />
    </Card>
  );
}
