import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildFullBody, type Message } from '@/domain/messages';
import { analyzeSms, MAX_SMS_SEGMENT_COUNT } from '@/domain/sms';

import { Column, Pill, Row, Text } from '../common';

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
        <Text variant="secondary" color="warning">
          {t('messages.ucs2Warning', { character: ucs2Character })}
        </Text>
      )}
    </Column>
  );
}
