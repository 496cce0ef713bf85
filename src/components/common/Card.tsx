import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII } from '@/theme/tokens';
import { createStyles } from '@/theme/useTheme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  padding?: number;
  gap?: number;
  style?: StyleProp<ViewStyle>;
  /** A pressable card must not contain other controls: screen readers could not reach them. */
  onPress?(): void;
}

export function Card({ children, padding = 16, gap = 12, style, onPress }: CardProps): ReactNode {
  const cardStyle = StyleSheet.flatten([useStyles().card, { padding, gap }, style]);
  return onPress ? (
    <Touchable style={cardStyle} onPress={onPress}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
}));
