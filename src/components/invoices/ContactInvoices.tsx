import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrganizationDate } from '@/hooks/useInvoices';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { searchInvoices } from '@/services/invoiceQueries';

import { Button, type ButtonProps, Column, EmptyState, QueryView, SkeletonRows } from '../common';
import { InvoiceRow } from './InvoiceRow';

const PAGE_SIZE = 20;

export function ContactInvoices({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation();
  const today = useOrganizationDate();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const filter = { today, contactId };
  const query = useLocalQuery(
    ['contactInvoices', filter, limit],
    (db) => searchInvoices(db, filter, limit),
    { keepsPreviousData: true },
  );
  const createAction: ButtonProps = {
    icon: 'add',
    label: t('invoices.new'),
    onPress: () => router.push(`/invoices/new?contactId=${contactId}`),
  };
  return (
    <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />}>
      {(invoices) =>
        invoices.length === 0 ? (
          <EmptyState
            icon="receipt-outline"
            hue="green"
            title={t('invoices.emptyTitle')}
            message={t('invoices.emptyMessage')}
            actions={[createAction]}
          />
        ) : (
          <Column gap={8}>
            <Button variant="outline" {...createAction} />
            {invoices.map((invoice) => (
              <InvoiceRow key={invoice.id} invoice={invoice} today={today} />
            ))}
            {invoices.length === limit && (
              <Button
                variant="link"
                label={t('invoices.showOlder')}
                onPress={() => setLimit(limit + PAGE_SIZE)}
              />
            )}
          </Column>
        )
      }
    </QueryView>
  );
}
