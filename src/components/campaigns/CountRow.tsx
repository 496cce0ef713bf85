import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import type { Hue } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Row, Text } from '../common';

export function CountRow({
  label,
  count,
  hue,
}: {
  label: string;
  count: number;
  hue: Hue;
}): ReactNode {
  const { hues } = useTheme();
  const formattedCount = useFormat().formatNumber(count);
  return (
    <Row gap={12} accessible aria-label={`${label}: ${formattedCount}`}>
      <View style={{ width: 10, height: 10, borderRadius: 3, backgroundColor: hues[hue].fill }} />
      <Text color="textSecondary" fill>
        {label}
      </Text>
      <Text weight="semibold" isNumeric>
        {formattedCount}
      </Text>
    </Row>
  );
}
