import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabeledValue } from '@/domain/invoiceHtml';
import type { InvoicePricing } from '@/domain/invoices';
import { useFormat } from '@/hooks/useFormat';
import { buildTotalRows } from '@/i18n/invoiceText';

import { Column, Row, Text } from '../common';

export function AmountRow({ label, value, isEmphasized }: LabeledValue): ReactNode {
  const variant = isEmphasized ? 'heading' : 'body';
  return (
    <Row gap={12} accessible aria-label={`${label}: ${value}`}>
      <Text variant={variant} color={isEmphasized ? 'textPrimary' : 'textSecondary'} fill>
        {label}
      </Text>
      <Text variant={variant} weight={isEmphasized ? 'heavy' : 'semibold'} isNumeric>
        {value}
      </Text>
    </Row>
  );
}

export function TotalRows({ pricing }: { pricing: InvoicePricing }): ReactNode {
  const { t } = useTranslation();
  const rows = buildTotalRows(t, useFormat(), pricing);
  return (
    <Column gap={8}>
      {rows.map((row) => (
        <AmountRow key={row.label} {...row} />
      ))}
    </Column>
  );
}
