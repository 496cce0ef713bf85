import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPieChartOutline } from 'react-icons/io5';
import { Pie, PieChart } from 'recharts';

import type { Period } from '@/domain/periods';
import { type Slice, sumCounts } from '@/domain/reports';
import type { Hue } from '@/theme/tokens';

import { ChartCard } from './ChartCard';
import { Dot, getFillColor } from '../components/badges';
import { type Column, DataTable } from '../components/DataTable';
import { Card } from '../components/Page';
import { EmptyState } from '../components/states';
import { useFormat } from '../hooks/useSession';

const CHART_SIZE = 200;

type LabelledSlice = Slice & { label: string; hue: Hue };

interface PieCardProps {
  title: string;
  paramName: string;
  labelHeader: string;
  emptyMessage: string;
  period: Period;
  slices: LabelledSlice[];
}

export function PieCard({
  labelHeader,
  emptyMessage,
  slices,
  ...cardProps
}: PieCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  if (slices.length === 0)
    return (
      <Card title={cardProps.title}>
        <EmptyState icon={IoPieChartOutline} message={emptyMessage} />
      </Card>
    );
  const columns: Column<LabelledSlice>[] = [
    { accessorKey: 'label', header: labelHeader },
    {
      id: 'count',
      header: t('reports.countColumn'),
      accessorFn: (slice) => formatNumber(slice.count),
      meta: { className: 'numeric' },
    },
    {
      id: 'share',
      header: t('reports.shareColumn'),
      accessorFn: (slice) => formatPercent(slice.share),
      meta: { className: 'numeric' },
    },
  ];
  return (
    <ChartCard
      {...cardProps}
      csvRows={[
        [labelHeader, t('reports.countColumn')],
        ...slices.map(({ label, count }) => [label, count]),
      ]}
      chart={<DonutChart slices={slices} />}
      table={<DataTable label={cardProps.title} columns={columns} data={slices} />}
    />
  );
}

function DonutChart({ slices }: { slices: LabelledSlice[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <div className="donut-chart">
      <div className="donut">
        <PieChart width={CHART_SIZE} height={CHART_SIZE} accessibilityLayer={false}>
          <Pie
            data={slices.map(({ count, hue }) => ({ count, fill: getFillColor(hue) }))}
            dataKey="count"
            innerRadius="66%"
            outerRadius="100%"
            startAngle={90}
            endAngle={-270}
            stroke="var(--surface)"
            strokeWidth={3}
            rootTabIndex={-1}
            isAnimationActive={false}
          />
        </PieChart>
        <div className="donut-total">
          <strong>{formatNumber(sumCounts(slices))}</strong>
          <small>{t('reports.total')}</small>
        </div>
      </div>
      <ul className="stack dense">
        {slices.map(({ key, label, hue, count }) => (
          <li key={key} className="row">
            <Dot hue={hue} />
            <span className="fill">{label}</span>
            <strong>{formatNumber(count)}</strong>
          </li>
        ))}
      </ul>
    </div>
  );
}
