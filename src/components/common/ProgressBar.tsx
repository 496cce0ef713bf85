import { Progress, ProgressFilledTrack } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';

import { useTheme } from '@/theme/useTheme';

interface ProgressBarProps {
  label: string;
  value: number;
  total: number;
  isOnHeader?: boolean;
}

export function ProgressBar({ label, value, total, isOnHeader }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const trackColor = isOnHeader ? colors.headerControlBorder : colors.border;
  const fillColor = isOnHeader ? colors.headerAccent : colors.primaryText;
  return (
    <Progress
      aria-label={label}
      tabIndex={-1}
      value={total > 0 ? (100 * value) / total : 0}
      style={{ height: 6, borderRadius: 3, backgroundColor: trackColor, alignSelf: 'stretch' }}
    >
      <ProgressFilledTrack style={{ borderRadius: 3, backgroundColor: fillColor }} />
    </Progress>
  );
}
