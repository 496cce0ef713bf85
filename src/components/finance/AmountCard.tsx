import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LabeledValue } from '@/domain/invoiceHtml';
import { useFormat } from '@/hooks/useFormat';
import { RADII } from '@/theme/tokens';
import { createStyles } from '@/theme/useTheme';

import { Column, Icon, type IconName, Row, Text } from '../common';

// A longer amount does not fit a 320-point screen in the display size.
const MAX_DISPLAY_LENGTH = 13;

interface AmountCardProps {
  label: string;
  amountMinor: number;
  icon: IconName;
  figures: LabeledValue[];
}

/** The solid blue card that leads a money screen. */
export function AmountCard({ label, amountMinor, icon, figures }: AmountCardProps): ReactNode {
  const styles = useStyles();
  const { formatMoney } = useFormat();
  return (
    <View style={styles.card}>
      <View style={styles.disc} />
      <Row gap={12}>
        <Figure label={label} value={formatMoney(amountMinor)} isEmphasized />
        <Icon name={icon} size={28} color="onFill" />
      </Row>
      <Row wrap gap={12} align="flex-start" style={styles.figures}>
        {figures.map((figure) => (
          <Figure key={figure.label} {...figure} />
        ))}
      </Row>
    </View>
  );
}

function Figure({ label, value, isEmphasized }: LabeledValue): ReactNode {
  const largeVariant = value.length > MAX_DISPLAY_LENGTH ? 'title' : 'display';
  return (
    <Column accessible aria-label={`${label}: ${value}`} style={{ flexGrow: 1, flexShrink: 1 }}>
      <Text variant="secondary" color="onFill">
        {label}
      </Text>
      <Text variant={isEmphasized ? largeVariant : 'heading'} color="onFill" isNumeric>
        {value}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: 16,
    gap: 12,
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  disc: {
    position: 'absolute',
    top: -56,
    end: -28,
    width: 132,
    height: 132,
    borderRadius: 66,
    backgroundColor: colors.headerControl,
  },
  figures: { paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.headerControlBorder },
}));
