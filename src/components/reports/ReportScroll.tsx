import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportQuery } from '@/hooks/useCachedReport';
import { useFormat } from '@/hooks/useFormat';
import { usePullToRefresh } from '@/hooks/useSync';
import { translateError } from '@/i18n/messages';
import { formatPeriod } from '@/i18n/reportText';

import { Button, ErrorState, Notice, Row, ScreenScroll, SkeletonRows, Text } from '../common';

interface ReportScrollProps<Data> {
  query: ReportQuery<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** A report's scrolling body, with its dates, its age, pull to refresh and every loading state. */
export function ReportScroll<Data>({
  query: { report, error, refetch },
  skeleton = <SkeletonRows />,
  children,
}: ReportScrollProps<Data>): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormat();
  const refresh = usePullToRefresh();
  if (!report) {
    return (
      <ScreenScroll refresh={refresh}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : skeleton}
      </ScreenScroll>
    );
  }
  return (
    <ScreenScroll refresh={refresh}>
      <Row wrap justify="space-between" style={{ columnGap: 12, marginVertical: -4 }}>
        <Text variant="secondary" weight="semibold" color="textSecondary">
          {formatPeriod(t, formatters, report.period)}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('reports.updated', { time: formatters.formatDateTime(report.fetchedAt) })}
        </Text>
      </Row>
      {error && (
        <Notice tone="warning" title={t('reports.savedCopy')} message={translateError(t, error)}>
          <Button variant="outline" label={t('common.retry')} onPress={refetch} />
        </Notice>
      )}
      {children(report.data)}
    </ScreenScroll>
  );
}
