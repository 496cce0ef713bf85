import type { ReactNode } from 'react';

import { useFormat } from '@/hooks/useFormat';
import type { Hue } from '@/theme/tokens';

import { Dot, Row, Text } from '../common';

export function CountRow({
  label,
  count,
  hue,
}: {
  label: string;
  count: number;
  hue: Hue;
}): ReactNode {
  const formattedCount = useFormat().formatNumber(count);
  return (
    <Row gap={12} accessible aria-label={`${label}: ${formattedCount}`}>
      <Dot hue={hue} size={10} />
      <Text color="textSecondary" fill>
        {label}
      </Text>
      <Text weight="semibold" isNumeric>
        {formattedCount}
      </Text>
    </Row>
  );
}
