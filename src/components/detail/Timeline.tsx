import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Activity } from '@/db/schema';
import { getMemberName } from '@/domain/names';
import { useFormat } from '@/hooks/useFormat';
import { useMembers } from '@/hooks/useMembers';
import { useSession } from '@/hooks/useSession';
import { getActivityDetails, getActivityTitle } from '@/i18n/activityText';
import { getActivityHue } from '@/theme/hues';
import { RADII } from '@/theme/tokens';
import { createStyles } from '@/theme/useTheme';

import { Card, Column, Dot, Row, Text } from '../common';

const MAX_EMAIL_LINES = 6;

type TimelineEntry = Activity & { contactName?: string };

interface TimelineProps {
  activities: TimelineEntry[];
  showsAuthor?: boolean;
}

/** Activities as dots on a rail. */
export function Timeline({ activities, showsAuthor = true }: TimelineProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormat();
  const { memberId } = useSession();
  const teammates = useMembers().filter((member) => member.id !== memberId);

  function getDetailLine(activity: TimelineEntry): string {
    const author = showsAuthor && teammates.find((member) => member.id === activity.repId);
    const details = getActivityDetails(formatters, activity.meta);
    return [
      activity.contactName,
      formatters.formatDateTime(activity.at),
      ...details,
      author && getMemberName(author),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Card gap={0}>
      {activities.map((activity, index) => {
        const isLast = index === activities.length - 1;
        return (
          <Row key={activity.id} gap={12} align="stretch" accessible>
            <View style={styles.marker}>
              <Dot hue={getActivityHue(activity)} size={10} />
              {!isLast && <View style={styles.rail} />}
            </View>
            <Column fill style={!isLast && styles.spacing}>
              <Text weight="semibold">{getActivityTitle(t, activity)}</Text>
              <Text variant="secondary" color="textSecondary">
                {getDetailLine(activity)}
              </Text>
              {activity.meta.note ? (
                <Text
                  variant="secondary"
                  style={styles.note}
                  numberOfLines={activity.type === 'email' ? MAX_EMAIL_LINES : undefined}
                >
                  {activity.meta.note}
                </Text>
              ) : null}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ colors, hues }) => ({
  marker: { alignItems: 'center', paddingTop: 6, gap: 6 },
  rail: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.border },
  spacing: { paddingBottom: 16 },
  note: {
    marginTop: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.pill,
    backgroundColor: hues.slate.tint,
  },
}));
