import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPeriod } from '@/i18n/reportText';

import { FinanceChartCard } from './FinanceChartCard';
import { OverdueCard } from './OverdueCard';
import { useFinanceReport } from '../api/queries';
import { PeriodPicker } from '../components/filters';
import { Page, StatList } from '../components/Page';
import { QueryView } from '../components/states';
import { usePeriod } from '../hooks/usePeriod';
import { useFormat } from '../hooks/useSession';

const TOTAL_NAMES = ['invoiced', 'paid', 'outstanding'] as const;

export default function FinancePage(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { period, preset } = usePeriod('month');
  const reportQuery = useFinanceReport(period);
  const totals = TOTAL_NAMES.map((name) => ({
    label: t(`finance.${name}`),
    value: reportQuery.data && formatters.formatMoney(reportQuery.data[`${name}Minor`]),
  }));
  return (
    <Page
      title={t('modules.finance')}
      subtitle={formatPeriod(t, formatters, period)}
      actions={<PeriodPicker period={period} preset={preset} />}
      headerContent={<StatList stats={totals} />}
    >
      <QueryView query={reportQuery}>
        {(report) => (
          <>
            <FinanceChartCard period={period} buckets={report.buckets} />
            <OverdueCard report={report} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
