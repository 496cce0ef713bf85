import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { formatAmountInput } from '@/domain/moneyForms';
import { useInputFormat } from '@/hooks/useInvoices';
import { useAccount } from '@/hooks/useSession';

import { Text } from '../common';
import { type ControlProps, type FieldProps, TextField } from '../form';

type NumberFieldProps<Values extends FieldValues> = ControlProps<Values> &
  Omit<FieldProps, 'error'> & { kind: 'amount' | 'percent' | 'quantity' };

export function NumberField<Values extends FieldValues>({
  kind,
  ...fieldProps
}: NumberFieldProps<Values>): ReactNode {
  const format = useInputFormat();
  const unit = { amount: useAccount().organization.currency, percent: '%', quantity: null }[kind];
  return (
    <TextField
      {...fieldProps}
      inputMode="decimal"
      selectTextOnFocus
      maxLength={24}
      placeholder={kind === 'amount' ? formatAmountInput(0, format) : '0'}
      trailing={
        unit && (
          <Text
            variant="caption"
            color="textMuted"
            style={{ flexShrink: 0, marginStart: -12, marginEnd: 12 }}
          >
            {unit}
          </Text>
        )
      }
    />
  );
}
