import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getBalanceMinor, getDisplayStatus } from '@/domain/invoices';
import { useFormat } from '@/hooks/useFormat';
import { getCustomerName, getInvoiceTitle } from '@/i18n/invoiceText';
import type { InvoiceWithContact } from '@/services/invoiceQueries';
import { INVOICE_STATUS_HUES } from '@/theme/invoiceHues';

import { Avatar, Card, Column, Pill, Row, Text, TitleRow } from '../common';

interface InvoiceProps {
  invoice: InvoiceWithContact;
  /** The calendar date in the organization's time zone. */
  today: string;
}

export function InvoiceStatusPill({ invoice, today }: InvoiceProps): ReactNode {
  const { t } = useTranslation();
  const status = getDisplayStatus(invoice, today);
  return <Pill hue={INVOICE_STATUS_HUES[status]} label={t(`invoiceStatuses.${status}`)} />;
}

export function InvoiceRow({ invoice, today }: InvoiceProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { formatMoney, formatDate } = formatters;
  const name = getCustomerName(t, formatters, invoice);
  const balanceMinor = getBalanceMinor(invoice);
  const dateLabel =
    balanceMinor > 0
      ? t('invoices.dueOn', { date: formatDate(invoice.dueAt) })
      : formatDate(invoice.issuedAt ?? invoice.createdAt);
  return (
    <Card padding={12} onPress={() => router.push(`/invoices/${invoice.id}`)}>
      <Row gap={12}>
        <Avatar recordId={invoice.contactId} name={name} />
        <Column fill>
          <TitleRow title={name}>
            <Text weight="heavy" color={invoice.voidedAt ? 'textMuted' : 'textPrimary'} isNumeric>
              {formatMoney(invoice.totalMinor)}
            </Text>
          </TitleRow>
          <Text variant="secondary" color="textSecondary">
            {invoice.issuedAt ? `${getInvoiceTitle(t, invoice)} · ${dateLabel}` : dateLabel}
          </Text>
          <Row wrap gap={4} justify="space-between" style={{ marginTop: 4 }}>
            <InvoiceStatusPill invoice={invoice} today={today} />
            {invoice.paidMinor > 0 && balanceMinor > 0 && (
              <Text variant="caption" color="textMuted" isNumeric>
                {t('invoices.amountLeft', { amount: formatMoney(balanceMinor) })}
              </Text>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
