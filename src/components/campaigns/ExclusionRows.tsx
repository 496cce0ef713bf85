import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EXCLUSION_REASONS, type ExclusionCounts } from '@/domain/campaigns';

import { Column, Divider, Text } from '../common';
import { CountRow } from './CountRow';

export function ExclusionRows({ counts }: { counts: ExclusionCounts }): ReactNode {
  const { t } = useTranslation();
  const reasons = EXCLUSION_REASONS.filter((reason) => counts[reason]);
  if (reasons.length === 0) return null;
  return (
    <>
      <Divider />
      <Column gap={8}>
        <Text variant="secondary" weight="semibold" color="textSecondary">
          {t('campaigns.excluded')}
        </Text>
        {reasons.map((reason) => (
          <CountRow
            key={reason}
            label={t(`campaignExclusions.${reason}`)}
            count={counts[reason] ?? 0}
            hue={reason === 'dnc' ? 'red' : 'slate'}
          />
        ))}
      </Column>
    </>
  );
}
