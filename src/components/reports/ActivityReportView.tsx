import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type ActivityReport,
  buildActivitySlices,
  buildOutcomeSlices,
  hasSeveralTypes,
  listTypeCounts,
  rankByProductivity,
  sumCounts,
} from '@/domain/reports';
import type { Disclosure } from '@/hooks/useDisclosure';
import { ACTIVITY_GROUP_HUES, OUTCOME_HUES } from '@/theme/hues';

import { RowGroup, Section } from '../common';
import { ChartCard } from './ChartCard';
import { ProductivityRow } from './ProductivityRow';

interface ActivityReportViewProps {
  report: ActivityReport;
  /** The caller holds these, so that a table stays open while another period loads. */
  outcomeTable: Disclosure;
  activityTable: Disclosure;
}

export function ActivityReportView({
  report,
  outcomeTable,
  activityTable,
}: ActivityReportViewProps): ReactNode {
  const { t } = useTranslation();
  const outcomeSlices = buildOutcomeSlices(report).map((slice) => ({
    ...slice,
    label: t(`outcomes.${slice.key}`),
    hue: OUTCOME_HUES[slice.key],
  }));
  const activitySlices = buildActivitySlices(report).map((slice) => ({
    ...slice,
    label: t(`activityGroups.${slice.key}`),
    hue: ACTIVITY_GROUP_HUES[slice.key],
    parts: (hasSeveralTypes(slice.key) ? listTypeCounts(report, slice.key) : []).map(
      ({ type, count }) => ({ label: t(`activityTypes.${type}`), count }),
    ),
  }));
  return (
    <>
      <ChartCard
        title={t('reports.outcomesTitle')}
        unit={t('reports.callUnit', { count: sumCounts(outcomeSlices) })}
        tableHeading={t('reports.outcomeColumn')}
        emptyMessage={t('reports.noCalls')}
        slices={outcomeSlices}
        table={outcomeTable}
      />
      <Section title={t('reports.productivity')}>
        <RowGroup>
          {rankByProductivity(report.reps).map((rep) => (
            <ProductivityRow key={rep.repId} rep={rep} />
          ))}
        </RowGroup>
      </Section>
      <ChartCard
        title={t('reports.activityTitle')}
        unit={t('reports.activityUnit', { count: sumCounts(activitySlices) })}
        tableHeading={t('reports.activityColumn')}
        emptyMessage={t('reports.noActivity')}
        slices={activitySlices}
        table={activityTable}
      />
    </>
  );
}
