import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBarChart, IoWalletOutline } from 'react-icons/io5';
import { Bar, BarChart, CartesianGrid, Legend, Tooltip, XAxis, YAxis } from 'recharts';

import type { FinanceBucket } from '@/domain/finance';
import { convertToMajorUnits } from '@/domain/money';
import type { Period } from '@/domain/periods';
import { markTextDirection } from '@/i18n/bidi';
import { formatPeriod } from '@/i18n/reportText';
import { FINANCE_SERIES_HUES } from '@/theme/invoiceHues';

import { ChartCard } from './ChartCard';
import { getFillColor } from '../components/badges';
import { type Column, DataTable } from '../components/DataTable';
import { Card } from '../components/Page';
import { EmptyState } from '../components/states';
import { useFormat, useSession } from '../hooks/useSession';

type LabelledBucket = FinanceBucket & { label: string; invoicedMinor: number; paidMinor: number };

const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--textSecondary)', fontSize: 12 },
};

export function FinanceChartCard({
  period,
  buckets,
}: {
  period: Period;
  buckets: FinanceBucket[];
}): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { currency } = useSession().organization;
  const title = t('finance.chartTitle');
  const rows = buckets.map((bucket) => ({
    invoicedMinor: 0,
    paidMinor: 0,
    ...bucket,
    label: formatPeriod(t, formatters, bucket),
  }));
  if (rows.every((bucket) => bucket.invoicedMinor === 0 && bucket.paidMinor === 0)) {
    return (
      <Card title={title}>
        <EmptyState icon={IoWalletOutline} hue="green" message={t('finance.emptyMessage')} />
      </Card>
    );
  }
  const columns: Column<LabelledBucket>[] = [
    { accessorKey: 'label', header: t('finance.date') },
    {
      id: 'invoiced',
      header: t('finance.invoiced'),
      accessorFn: (row) => formatters.formatMoney(row.invoicedMinor),
      meta: { className: 'numeric' },
    },
    {
      id: 'paid',
      header: t('finance.paid'),
      accessorFn: (row) => formatters.formatMoney(row.paidMinor),
      meta: { className: 'numeric' },
    },
  ];
  const csvRows = [
    [
      t('periods.startDate'),
      t('periods.endDate'),
      t('finance.invoiced'),
      t('finance.paid'),
      t('onboarding.currency'),
    ],
    ...rows.map((bucket) => [
      bucket.startDate,
      bucket.endDate,
      convertToMajorUnits(bucket.invoicedMinor, currency),
      convertToMajorUnits(bucket.paidMinor, currency),
      currency,
    ]),
  ];
  return (
    <ChartCard
      title={title}
      paramName="view"
      period={period}
      csvRows={csvRows}
      chartIcon={IoBarChart}
      chart={<FinanceChart rows={rows} />}
      table={<DataTable label={title} columns={columns} data={rows} />}
    />
  );
}

function FinanceChart({ rows }: { rows: LabelledBucket[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRoundedMoney } = useFormat();
  return (
    <BarChart className="bar-chart" responsive data={rows} barGap={2}>
      <CartesianGrid vertical={false} stroke="var(--border)" />
      <XAxis dataKey="label" minTickGap={32} tickFormatter={markTextDirection} {...AXIS_PROPS} />
      <YAxis
        width="auto"
        tickFormatter={(value: number) => formatRoundedMoney(value)}
        {...AXIS_PROPS}
      />
      <Tooltip
        labelFormatter={(label) => markTextDirection(String(label))}
        formatter={(value) => formatMoney(Number(value))}
        cursor={{ fill: 'var(--slate-tint)' }}
        itemStyle={{ color: 'var(--textPrimary)' }}
        contentStyle={{
          background: 'var(--surface)',
          borderColor: 'var(--border)',
          borderRadius: 12,
        }}
      />
      <Legend iconType="circle" formatter={(label) => <small>{label}</small>} />
      <Bar
        dataKey="invoicedMinor"
        name={t('finance.invoiced')}
        fill={getFillColor(FINANCE_SERIES_HUES.invoiced)}
        radius={[4, 4, 0, 0]}
        maxBarSize={48}
      />
      <Bar
        dataKey="paidMinor"
        name={t('finance.paid')}
        fill={getFillColor(FINANCE_SERIES_HUES.paid)}
        radius={[4, 4, 0, 0]}
        maxBarSize={48}
      />
    </BarChart>
  );
}
