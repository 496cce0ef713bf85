import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FINANCE_SERIES, type FinanceBucket, hasAmounts } from '@/domain/finance';
import { useFormat } from '@/hooks/useFormat';
import { formatPeriod } from '@/i18n/reportText';

import { Divider } from '../common';
import { TableRow } from '../reports/SliceTable';

const VALUE_WIDTH = 84;

export function FinanceTable({ buckets }: { buckets: FinanceBucket[] }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormat();
  return (
    <View role="table">
      <TableRow
        kind="header"
        label={t('finance.date')}
        values={FINANCE_SERIES.map((series) => t(`finance.${series}`))}
        valueWidth={VALUE_WIDTH}
      />
      {buckets.filter(hasAmounts).map((bucket) => (
        <Fragment key={bucket.startDate}>
          <Divider />
          <TableRow
            kind="slice"
            label={formatPeriod(t, formatters, bucket)}
            values={FINANCE_SERIES.map((series) =>
              formatters.formatMoney(bucket[`${series}Minor`] ?? 0),
            )}
            valueWidth={VALUE_WIDTH}
          />
        </Fragment>
      ))}
    </View>
  );
}
