import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FinanceReport, OverdueInvoice } from '@/domain/finance';
import { useContact } from '@/hooks/useContacts';
import { useFormat } from '@/hooks/useFormat';
import { useOrganizationDate, useSharePayLink } from '@/hooks/useInvoices';

import { Card, IconButton, Notice, Pill, Row, Section, Text, Touchable } from '../common';
import { CallButton } from '../contacts/CallButton';

export function OverdueSection({ report }: { report: FinanceReport }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const today = useOrganizationDate();
  if (report.overdueCount === 0) {
    return (
      <Section title={t('finance.overdue')}>
        <Notice tone="success" message={t('finance.noOverdue')} />
      </Section>
    );
  }
  return (
    <Section
      title={t('finance.overdue')}
      action={{ label: t('common.seeAll'), onPress: () => router.push('/invoices?tab=overdue') }}
    >
      <Text variant="secondary" color="textSecondary" style={{ marginTop: -8 }}>
        {t('finance.overdueSummary', {
          count: report.overdueCount,
          amount: formatMoney(report.overdueMinor),
        })}
      </Text>
      {report.overdueInvoices.map((invoice) => (
        <OverdueRow key={invoice.id} invoice={invoice} today={today} />
      ))}
    </Section>
  );
}

function OverdueRow({ invoice, today }: { invoice: OverdueInvoice; today: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { data: contact } = useContact(invoice.contactId);
  const sharePayLink = useSharePayLink();
  const dayCount = differenceInCalendarDays(parseISO(today), parseISO(invoice.dueAt));
  return (
    <Card padding={12}>
      <Row gap={8}>
        <Touchable style={{ flex: 1 }} onPress={() => router.push(`/invoices/${invoice.id}`)}>
          <Text weight="semibold" numberOfLines={1}>
            {invoice.customerName}
          </Text>
          <Row wrap style={{ columnGap: 8 }}>
            <Text weight="heavy" isNumeric>
              {formatMoney(invoice.balanceMinor)}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {invoice.number}
            </Text>
          </Row>
          <Row style={{ marginTop: 4 }}>
            <Pill hue="red" label={t('finance.daysOverdue', { count: dayCount })} />
          </Row>
        </Touchable>
        <IconButton
          icon="link"
          hue="blue"
          label={t('invoices.sharePayLink')}
          onPress={() => sharePayLink.run(invoice.id)}
        />
        {contact && <CallButton contact={contact} />}
      </Row>
    </Card>
  );
}
