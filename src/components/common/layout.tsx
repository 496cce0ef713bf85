import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme/useTheme';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  wrap?: boolean;
}

function buildViewProps(
  { gap, align, justify, fill, wrap, style, ...props }: StackProps,
  flexDirection: 'row' | 'column',
): ViewProps {
  const stackStyle: ViewStyle = {
    flexDirection,
    gap,
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return { ...props, style: [stackStyle, style] };
}

export function Row(props: StackProps): ReactNode {
  return <View {...buildViewProps({ align: 'center', ...props }, 'row')} />;
}

export function Column(props: StackProps): ReactNode {
  return <View {...buildViewProps(props, 'column')} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}
