import { differenceInDays } from 'date-fns/differenceInDays';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Campaign } from '@/db/schema';
import { OUTCOMES } from '@/domain/contacts';
import { useFormat } from '@/hooks/useFormat';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { SYNC_WINDOW_DAYS } from '@/services/activities';
import { type CampaignSummary, getCampaignSummary } from '@/services/campaignQueries';
import { OUTCOME_HUES } from '@/theme/hues';
import { useTheme } from '@/theme/useTheme';

import {
  Card,
  ListRow,
  Notice,
  QueryView,
  Row,
  RowGroup,
  Section,
  SkeletonRows,
  StatTile,
  Text,
} from '../common';
import { CountRow } from './CountRow';

export function CampaignResults({ campaign }: { campaign: Campaign }): ReactNode {
  const { t } = useTranslation();
  const query = useLocalQuery(['campaignSummary', campaign.id], (db) =>
    getCampaignSummary(db, campaign.id),
  );
  const isCompleted = campaign.status === 'completed';
  const ageDays = differenceInDays(new Date(), campaign.startedAt ?? campaign.createdAt);
  return (
    <Section title={t(isCompleted ? 'campaigns.completedTitle' : 'campaigns.resultsTitle')}>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {(summary) => (
          <>
            {ageDays >= SYNC_WINDOW_DAYS && (
              <Notice
                tone="info"
                message={t('campaigns.partialResults', { days: SYNC_WINDOW_DAYS })}
              />
            )}
            <SummaryTiles summary={summary} />
            <OutcomeBreakdown summary={summary} />
            {isCompleted && summary.unreachedCount > 0 && (
              <RowGroup>
                <ListRow
                  icon="refresh"
                  title={t('campaigns.callUnreached', { count: summary.unreachedCount })}
                  detail={t('campaigns.callUnreachedHint')}
                  onPress={() => router.replace(`/campaigns/new?sourceCampaignId=${campaign.id}`)}
                />
              </RowGroup>
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}

function SummaryTiles({ summary }: { summary: CampaignSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  const totalMinutes = Math.ceil(summary.durationSeconds / 60);
  const duration = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  return (
    <Row gap={8} wrap align="stretch">
      <StatTile label={t('home.calls')} value={formatNumber(summary.callCount)} />
      <StatTile
        label={t('campaigns.connectRate')}
        value={summary.connectRate === null ? '—' : formatPercent(summary.connectRate)}
      />
      <StatTile
        label={t('campaigns.timeSpent')}
        value={t(duration.hours > 0 ? 'campaigns.hoursAndMinutes' : 'campaigns.minutes', duration)}
      />
    </Row>
  );
}

function OutcomeBreakdown({ summary }: { summary: CampaignSummary }): ReactNode {
  const { t } = useTranslation();
  const { hues } = useTheme();
  const rows = OUTCOMES.map((outcome) => ({
    label: t(`outcomes.${outcome}`),
    count: summary.outcomeCounts[outcome] ?? 0,
    hue: OUTCOME_HUES[outcome],
  })).filter((row) => row.count > 0);
  return (
    <Card>
      {rows.length > 0 ? (
        <Row gap={2} style={{ borderRadius: 5, overflow: 'hidden' }}>
          {rows.map(({ label, count, hue }) => (
            <View
              key={label}
              style={{ flex: count, height: 10, backgroundColor: hues[hue].fill }}
            />
          ))}
        </Row>
      ) : (
        <Text color="textSecondary">{t('campaigns.noCalls')}</Text>
      )}
      {rows.map((row) => (
        <CountRow key={row.label} {...row} />
      ))}
      {summary.skippedCount > 0 && (
        <Text variant="secondary" color="textMuted">
          {t('campaigns.skipped', { count: summary.skippedCount })}
        </Text>
      )}
    </Card>
  );
}
