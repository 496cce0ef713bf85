import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateLineAmount, getBalanceMinor, getOverpaidMinor } from '@/domain/invoices';
import { useContact } from '@/hooks/useContacts';
import { useFormat } from '@/hooks/useFormat';
import { getCustomerName } from '@/i18n/invoiceText';
import type { InvoiceWithContact } from '@/services/invoiceQueries';

import {
  Avatar,
  Card,
  Column,
  Divider,
  ListRow,
  Notice,
  Row,
  RowGroup,
  Section,
  Text,
} from '../../common';
import { CallButton } from '../../contacts/CallButton';
import { AmountCard } from '../../finance/AmountCard';
import { TotalRows } from '../TotalRows';

export interface InvoicePartProps {
  invoice: InvoiceWithContact;
}

export function InvoiceBalance({ invoice }: InvoicePartProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const overpaidMinor = getOverpaidMinor(invoice);
  const overpaidKey = invoice.voidedAt ? 'invoices.paidAfterVoid' : 'invoices.overpaidBy';
  return (
    <>
      <AmountCard
        label={t('invoices.balance')}
        amountMinor={getBalanceMinor(invoice)}
        icon="receipt-outline"
        figures={[
          { label: t('finance.paid'), value: formatMoney(invoice.paidMinor) },
          { label: t('invoices.dueDate'), value: formatDate(invoice.dueAt) },
        ]}
      />
      {overpaidMinor > 0 && (
        <Notice
          tone="warning"
          title={t(overpaidKey, { amount: formatMoney(overpaidMinor) })}
          message={t('invoices.overpaidMessage')}
        />
      )}
    </>
  );
}

export function InvoiceCustomer({ invoice }: InvoicePartProps): ReactNode {
  const { t } = useTranslation();
  const name = getCustomerName(t, useFormat(), invoice);
  const { data: contact } = useContact(invoice.contactId);
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar recordId={invoice.contactId} name={name} />}
        title={name}
        detail={invoice.contact?.company || invoice.contact?.email}
        trailing={contact && <CallButton contact={contact} />}
        onPress={invoice.contact ? () => router.push(`/contacts/${invoice.contactId}`) : undefined}
      />
    </RowGroup>
  );
}

export function InvoiceLines({ invoice }: InvoicePartProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  return (
    <Section title={t('modules.items')}>
      <Card>
        {invoice.lines.map((line, index) => (
          <Row key={index} gap={12} align="flex-start">
            <Column fill>
              <Text weight="semibold">{line.description}</Text>
              <Text variant="secondary" color="textSecondary" isNumeric>
                {[formatNumber(line.qty), formatMoney(line.unitPriceMinor)].join(' × ')}
              </Text>
            </Column>
            <Text weight="semibold" isNumeric>
              {formatMoney(calculateLineAmount(line))}
            </Text>
          </Row>
        ))}
        <Divider />
        <TotalRows pricing={invoice} />
      </Card>
      {invoice.note !== '' && (
        <RowGroup>
          <ListRow
            icon="document-text-outline"
            hue="amber"
            title={t('invoices.note')}
            detail={invoice.note}
          />
        </RowGroup>
      )}
    </Section>
  );
}
