import { Switch } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Column, Row, Text } from '../common';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={12} style={{ minHeight: MIN_TOUCH_SIZE }}>
      <Column fill>
        <Text weight="semibold">{label}</Text>
        {hint ? (
          <Text variant="secondary" color="textSecondary">
            {hint}
          </Text>
        ) : null}
      </Column>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        hitSlop={12}
        thumbColor={colors.onFill}
        trackColor={{ true: colors.primary, false: colors.borderStrong }}
      />
    </Row>
  );
}
