import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildFullBody, type Message } from '@/domain/messages';
import { analyzeSms, MAX_SMS_SEGMENT_COUNT } from '@/domain/sms';
import { RADII } from '@/theme/tokens';

import { Card, Column, Pill, Row, Text } from '../common';

export function SegmentCount({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const { characterCount, segmentCount, ucs2Character } = analyzeSms(buildFullBody(message));
  const isOverLimit = segmentCount > MAX_SMS_SEGMENT_COUNT;
  return (
    <Column gap={8}>
      <Row gap={8} justify="space-between" wrap>
        <Text variant="secondary" color="textMuted" isNumeric>
          {t('messages.characterCount', { count: characterCount })}
        </Text>
        <Pill
          hue={isOverLimit ? 'red' : 'cyan'}
          label={
            isOverLimit
              ? t('messages.segmentsOverLimit', { segmentCount, limit: MAX_SMS_SEGMENT_COUNT })
              : t('messages.segmentCount', { count: segmentCount })
          }
        />
      </Row>
      {ucs2Character !== undefined && (
        <Row gap={8} accessible>
          <Card padding={4} style={{ minWidth: 40, borderRadius: RADII.pill }}>
            <Text variant="title" align="center">
              {ucs2Character}
            </Text>
          </Card>
          <Text variant="secondary" color="warning" fill>
            {t('messages.ucs2Warning')}
          </Text>
        </Row>
      )}
    </Column>
  );
}
