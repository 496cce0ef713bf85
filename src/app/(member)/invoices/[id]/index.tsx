import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, RecordLoader, Screen, ScreenScroll } from '@/components/common';
import { CancelInvoiceButton, InvoiceActions } from '@/components/invoices/detail/InvoiceActions';
import { InvoiceEmails, PendingShareNotice } from '@/components/invoices/detail/InvoiceDeliveries';
import { InvoiceFooter } from '@/components/invoices/detail/InvoiceFooter';
import {
  InvoiceBalance,
  InvoiceCustomer,
  InvoiceLines,
  type InvoicePartProps,
} from '@/components/invoices/detail/InvoiceOverview';
import { InvoicePayments } from '@/components/invoices/detail/InvoicePayments';
import { InvoiceStatusPill } from '@/components/invoices/InvoiceRow';
import { useInvoice, useOrganizationDate } from '@/hooks/useInvoices';
import { usePullToRefresh } from '@/hooks/useSync';
import { getInvoiceTitle } from '@/i18n/invoiceText';
import { THEMES } from '@/theme/tokens';
import { ThemeContext } from '@/theme/useTheme';

export default function InvoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader title={t('entities.invoice')} query={useInvoice(id)}>
      {(invoice) => <InvoiceDetail invoice={invoice} />}
    </RecordLoader>
  );
}

function InvoiceDetail({ invoice }: InvoicePartProps): ReactNode {
  const { t } = useTranslation();
  const today = useOrganizationDate();
  const refresh = usePullToRefresh();
  // The header is dark in both themes.
  const statusPill = (
    <ThemeContext value={THEMES.dark}>
      <InvoiceStatusPill invoice={invoice} today={today} />
    </ThemeContext>
  );
  return (
    <Screen
      header={<Header title={getInvoiceTitle(t, invoice)} actions={statusPill} />}
      footer={invoice.voidedAt ? null : <InvoiceFooter invoice={invoice} />}
    >
      <ScreenScroll refresh={refresh}>
        <InvoiceBalance invoice={invoice} />
        <PendingShareNotice invoice={invoice} />
        <InvoiceCustomer invoice={invoice} />
        <InvoiceActions invoice={invoice} />
        <InvoiceEmails invoice={invoice} />
        <InvoicePayments invoice={invoice} />
        <InvoiceLines invoice={invoice} />
        <CancelInvoiceButton invoice={invoice} />
      </ScreenScroll>
    </Screen>
  );
}
