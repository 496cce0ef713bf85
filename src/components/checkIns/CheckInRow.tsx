import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useAccount } from '@/hooks/useSession';
import { formatAccuracy, formatCheckInAddress } from '@/i18n/locationText';
import type { CheckInWithContact } from '@/services/checkIns';
import { ACTIVITY_HUES } from '@/theme/hues';

import { Card, Column, Icon, IconTile, Row, Text } from '../common';

export function CheckInRow({ checkIn }: { checkIn: CheckInWithContact }): ReactNode {
  const { t } = useTranslation();
  const { formatContactName, formatDateTime } = useFormat();
  const { country } = useAccount().organization;
  const { contact, note } = checkIn;
  const address = formatCheckInAddress(t, checkIn);
  return (
    <Card padding={12} onPress={contact ? () => router.push(`/contacts/${contact.id}`) : undefined}>
      <Row gap={12} align="flex-start">
        <IconTile icon="location-outline" hue={ACTIVITY_HUES.check_in} />
        <Column fill gap={2}>
          <Text weight="semibold" numberOfLines={2}>
            {contact ? formatContactName(contact) : address}
          </Text>
          {contact && (
            <Text variant="secondary" color="textSecondary">
              {address}
            </Text>
          )}
          {note ? <Text variant="secondary">{note}</Text> : null}
          <Text variant="caption" color="textMuted">
            {[formatDateTime(checkIn.at), formatAccuracy(t, checkIn.accuracyM, country)].join(
              ' · ',
            )}
          </Text>
        </Column>
        {contact && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Row>
    </Card>
  );
}
