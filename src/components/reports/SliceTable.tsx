import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sumCounts } from '@/domain/reports';
import { useFormat } from '@/hooks/useFormat';

import { Divider, Text } from '../common';
import type { ChartSlice } from './PieChart';

const TEXT_PROPS_BY_KIND = {
  header: { variant: 'caption', weight: 'semibold', color: 'textMuted' },
  slice: {},
  part: { variant: 'secondary', color: 'textSecondary' },
  total: { weight: 'heavy' },
} as const;

export function SliceTable({
  slices,
  heading,
}: {
  slices: ChartSlice[];
  heading: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  const total = sumCounts(slices);

  function formatValues(count: number): string[] {
    return [formatNumber(count), formatPercent(count / total)];
  }

  return (
    <View role="table">
      <TableRow
        kind="header"
        label={heading}
        values={[t('reports.countColumn'), t('reports.shareColumn')]}
      />
      {slices.map(({ key, label, count, parts = [] }) => (
        <Fragment key={key}>
          <Divider />
          <TableRow kind="slice" label={label} values={formatValues(count)} />
          {parts.map((part) => (
            <TableRow
              key={part.label}
              kind="part"
              label={part.label}
              values={formatValues(part.count)}
            />
          ))}
        </Fragment>
      ))}
      <Divider />
      <TableRow kind="total" label={t('reports.total')} values={formatValues(total)} />
    </View>
  );
}

interface TableRowProps {
  kind: keyof typeof TEXT_PROPS_BY_KIND;
  label: string;
  values: string[];
  valueWidth?: number;
}

export function TableRow({ kind, label, values, valueWidth = 52 }: TableRowProps): ReactNode {
  const textProps = TEXT_PROPS_BY_KIND[kind];
  const cellRole = kind === 'header' ? 'columnheader' : 'cell';
  return (
    <View
      accessible
      role="row"
      aria-label={[label, ...values].join(', ')}
      style={[styles.row, kind === 'part' && styles.partRow]}
    >
      <Text {...textProps} role={cellRole} fill>
        {label}
      </Text>
      {values.map((value, index) => (
        <View key={index} role={cellRole} style={{ minWidth: valueWidth, alignItems: 'flex-end' }}>
          <Text {...textProps} isNumeric>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 8, paddingBottom: 8 },
  partRow: { paddingStart: 12, paddingTop: 0 },
});
