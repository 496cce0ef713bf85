import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { RADII } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Card } from './Card';
import { Column, Row } from './layout';

export function SkeletonBlock({
  width,
  height,
}: {
  width: DimensionValue;
  height: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: RADII.button,
        backgroundColor: colors.border,
        opacity: 0.7,
      }}
    />
  );
}

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={8} accessible aria-busy aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} padding={12}>
          <Row gap={12}>
            <SkeletonBlock width={44} height={44} />
            <Column fill gap={8}>
              <SkeletonBlock width="50%" height={14} />
              <SkeletonBlock width="75%" height={12} />
              <SkeletonBlock width="32%" height={18} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
