import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  Header,
  HeaderButton,
  NoResultsState,
  RecordList,
  Screen,
  SearchField,
  UnderlineTabs,
} from '@/components/common';
import { AmountCard } from '@/components/finance/AmountCard';
import { InvoiceRow } from '@/components/invoices/InvoiceRow';
import { useFormat } from '@/hooks/useFormat';
import { useInvoiceSearch, useOrganizationDate } from '@/hooks/useInvoices';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { INVOICE_TABS, type InvoiceSummary, summarizeInvoices } from '@/services/invoiceQueries';

function openInvoiceForm(): void {
  router.push('/invoices/new');
}

export default function InvoicesScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const [tab, setTab] = useState(INVOICE_TABS.find((value) => value === params.tab) ?? 'all');
  const [query, setQuery] = useState('');
  const today = useOrganizationDate();
  const invoiceSearch = useInvoiceSearch({ today, tab, query });
  const { data: summary } = useLocalQuery(['invoiceSummary', today], (db) =>
    summarizeInvoices(db, today),
  );
  const tabs = INVOICE_TABS.filter(
    (value) => value !== 'overpaid' || value === tab || summary?.overpaidCount,
  );

  function clearFilters(): void {
    setQuery('');
    setTab('all');
  }

  const header = (
    <Header
      title={t('modules.invoices')}
      count={summary?.invoiceCount}
      actions={
        <HeaderButton icon="add" label={t('invoices.new')} isPrimary onPress={openInvoiceForm} />
      }
    >
      <SearchField placeholder={t('invoices.search')} value={query} onChange={setQuery} />
    </Header>
  );
  const emptyState = summary?.invoiceCount ? (
    <EmptyState
      icon="file-tray-outline"
      hue="slate"
      title={t('invoices.emptyTabTitle')}
      message={t('invoices.emptyTabMessage')}
      actions={[{ label: t('common.showAll'), variant: 'outline', onPress: clearFilters }]}
    />
  ) : (
    <EmptyState
      icon="receipt-outline"
      hue="green"
      title={t('invoices.emptyTitle')}
      message={t('invoices.emptyMessage')}
      actions={[{ label: t('invoices.createFirst'), onPress: openInvoiceForm }]}
    />
  );
  return (
    <Screen header={header}>
      <UnderlineTabs
        options={tabs.map((value) => ({ value, label: t(`invoiceTabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <RecordList
        {...invoiceSearch}
        scrollResetKey={`${tab}/${query}`}
        header={
          summary?.invoiceCount && tab === 'all' && !query ? (
            <OutstandingCard summary={summary} />
          ) : undefined
        }
        renderRow={(invoice) => <InvoiceRow invoice={invoice} today={today} />}
        emptyState={query ? <NoResultsState onClear={clearFilters} /> : emptyState}
      />
    </Screen>
  );
}

function OutstandingCard({ summary }: { summary: InvoiceSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { outstandingMinor, overdueMinor } = summary;
  return (
    <AmountCard
      label={t('finance.outstanding')}
      amountMinor={outstandingMinor}
      icon="wallet-outline"
      figures={[
        { label: t('finance.overdueAmount'), value: formatMoney(overdueMinor) },
        { label: t('finance.notYetDue'), value: formatMoney(outstandingMinor - overdueMinor) },
      ]}
    />
  );
}
