import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  EmptyState,
  Header,
  Row,
  Screen,
  SkeletonBlock,
  SkeletonRows,
  Text,
} from '@/components/common';
import { AmountCard } from '@/components/finance/AmountCard';
import { FinanceChart } from '@/components/finance/FinanceChart';
import { FinanceTable } from '@/components/finance/FinanceTable';
import { OverdueSection } from '@/components/finance/OverdueSection';
import { ChartTableToggle } from '@/components/reports/ChartCard';
import { PeriodPicker } from '@/components/reports/PeriodPicker';
import { ReportScroll } from '@/components/reports/ReportScroll';
import { type FinanceReport, hasAmounts } from '@/domain/finance';
import type { PeriodSelection } from '@/domain/periods';
import { useCachedReport } from '@/hooks/useCachedReport';
import { type Disclosure, useDisclosure } from '@/hooks/useDisclosure';
import { useFormat } from '@/hooks/useFormat';

export default function FinanceScreen(): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<PeriodSelection>('month');
  const query = useCachedReport(['finance'], selection, ({ api }, period) =>
    api.request('get', '/reports/finance', { query: period }),
  );
  const table = useDisclosure();
  const header = (
    <Header title={t('modules.finance')}>
      <PeriodPicker value={selection} onChange={setSelection} />
    </Header>
  );
  const skeleton = (
    <>
      <SkeletonBlock width="100%" height={150} />
      <SkeletonBlock width="100%" height={270} />
      <SkeletonRows rowCount={2} />
    </>
  );
  return (
    <Screen header={header}>
      <ReportScroll query={query} skeleton={skeleton}>
        {(report) => <FinanceSummary report={report} table={table} />}
      </ReportScroll>
    </Screen>
  );
}

function FinanceSummary({
  report,
  table,
}: {
  report: FinanceReport;
  table: Disclosure;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <>
      <AmountCard
        label={t('finance.paid')}
        amountMinor={report.paidMinor}
        icon="wallet-outline"
        figures={[
          { label: t('finance.invoiced'), value: formatMoney(report.invoicedMinor) },
          { label: t('finance.outstanding'), value: formatMoney(report.outstandingMinor) },
        ]}
      />
      {report.buckets.some(hasAmounts) ? (
        <Card style={{ paddingTop: 10 }}>
          <Row>
            <Text role="heading" variant="heading" fill>
              {t('finance.chartTitle')}
            </Text>
            <ChartTableToggle title={t('finance.chartTitle')} chartIcon="bar-chart" table={table} />
          </Row>
          {table.isOpen ? (
            <FinanceTable buckets={report.buckets} />
          ) : (
            <FinanceChart buckets={report.buckets} />
          )}
        </Card>
      ) : (
        <Card padding={0}>
          <EmptyState
            icon="bar-chart-outline"
            title={t('finance.emptyTitle')}
            message={t('finance.emptyMessage')}
            actions={[{ label: t('invoices.new'), onPress: () => router.push('/invoices/new') }]}
          />
        </Card>
      )}
      <OverdueSection report={report} />
    </>
  );
}
