import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invoice } from '@/db/schema';
import { getDecimalSeparator } from '@/domain/decimals';
import { getCurrencyDigits } from '@/domain/money';
import type { InputFormat } from '@/domain/moneyForms';
import {
  findInvoice,
  type InvoiceFilter,
  type InvoiceWithContact,
  searchInvoices,
} from '@/services/invoiceQueries';
import { listPendingShares, sharePayLink } from '@/services/invoiceShares';

import { showToast } from './toast';
import { type ActionHandle, useAction } from './useAction';
import { usePeriod } from './useCachedReport';
import { type PagedQuery, useLocalQuery, usePagedLocalQuery } from './useLocalQuery';
import { useAccount } from './useSession';

/** The calendar date in the organization's time zone. */
export function useOrganizationDate(): string {
  return usePeriod('today').endDate;
}

export function useInputFormat(): InputFormat {
  const { language } = useTranslation().i18n;
  const { currency } = useAccount().organization;
  return useMemo(
    () => ({
      currencyDigits: getCurrencyDigits(currency),
      separator: getDecimalSeparator(language),
    }),
    [currency, language],
  );
}

export function useInvoice(invoiceId: string): UseQueryResult<InvoiceWithContact | null> {
  return useLocalQuery(['invoice', invoiceId], (db) => findInvoice(db, invoiceId));
}

export function useInvoiceSearch(filter: InvoiceFilter): PagedQuery<InvoiceWithContact> {
  return usePagedLocalQuery(['invoices', filter], (db, limit) => searchInvoices(db, filter, limit));
}

export function usePendingShares(): Pick<Invoice, 'id' | 'number'>[] {
  return useLocalQuery(['pendingInvoiceShares'], listPendingShares).data ?? [];
}

/** Shares the pay link of an invoice id, or explains that cards are not set up. */
export function useSharePayLink(): ActionHandle<string> {
  const { t } = useTranslation();
  const { organization, isManager } = useAccount();
  const share = useAction(sharePayLink);

  function showSetupHint(): void {
    showToast('info', t('cardPayments.notSetUp'), {
      label: t(isManager ? 'cardPayments.setUp' : 'cardPayments.learnMore'),
      onPress: () => router.push('/settings/card-payments'),
    });
  }

  return organization.cardPaymentsEnabled ? share : { run: showSetupHint, isPending: false };
}
