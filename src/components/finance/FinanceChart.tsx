import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FINANCE_SERIES, type FinanceBucket, getAxisTicks } from '@/domain/finance';
import { useFormat } from '@/hooks/useFormat';
import { useAccount } from '@/hooks/useSession';
import { FINANCE_SERIES_HUES } from '@/theme/invoiceHues';
import { createStyles, useTheme } from '@/theme/useTheme';

import { Column, Divider, Dot, Row, Text } from '../common';

const PLOT_HEIGHT = 140;

export function FinanceChart({ buckets }: { buckets: FinanceBucket[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hues } = useTheme();
  const { formatDate, formatRoundedMoney } = useFormat();
  const ticks = getAxisTicks(buckets, useAccount().organization.currency);
  const [maxMinor] = ticks;
  const axisDates = new Set(
    [buckets[0]?.startDate, buckets.at(-1)?.endDate].flatMap((date) => date ?? []),
  );
  return (
    <Column gap={12} accessible role="img" aria-label={t('finance.chartTitle')}>
      <Row gap={8} align="flex-start">
        <Column align="flex-end" justify="space-between" style={styles.axis}>
          {ticks.map((tick) => (
            <Text
              key={tick}
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={1.2}
              isNumeric
            >
              {formatRoundedMoney(tick)}
            </Text>
          ))}
        </Column>
        <Column fill gap={6}>
          <Row align="flex-end" style={styles.plot}>
            <Column justify="space-between" style={styles.grid}>
              {ticks.map((tick) => (
                <Divider key={tick} />
              ))}
            </Column>
            {buckets.map((bucket) => (
              <View key={bucket.startDate} style={styles.bucket}>
                {FINANCE_SERIES.map((series) => (
                  <View
                    key={series}
                    style={[
                      styles.bar,
                      {
                        height:
                          (PLOT_HEIGHT * Math.max(bucket[`${series}Minor`] ?? 0, 0)) / maxMinor,
                        backgroundColor: hues[FINANCE_SERIES_HUES[series]].fill,
                      },
                    ]}
                  />
                ))}
              </View>
            ))}
          </Row>
          <Row justify={axisDates.size === 1 ? 'center' : 'space-between'}>
            {[...axisDates].map((date) => (
              <Text key={date} variant="caption" color="textMuted">
                {formatDate(date)}
              </Text>
            ))}
          </Row>
        </Column>
      </Row>
      <Row gap={16} justify="center" wrap>
        {FINANCE_SERIES.map((series) => (
          <Row key={series} gap={6}>
            <Dot hue={FINANCE_SERIES_HUES[series]} size={10} />
            <Text variant="secondary" color="textSecondary">
              {t(`finance.${series}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(() => ({
  axis: { height: PLOT_HEIGHT + 16 },
  plot: { height: PLOT_HEIGHT, marginTop: 8 },
  grid: { position: 'absolute', inset: 0 },
  bucket: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  bar: { width: '38%', maxWidth: 48, borderTopStartRadius: 4, borderTopEndRadius: 4 },
}));
