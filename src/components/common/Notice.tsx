import type { ReactNode } from 'react';

import { type Hue, RADII } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

const TONES = {
  info: { hue: 'blue', icon: 'information-circle-outline' },
  success: { hue: 'green', icon: 'checkmark-circle-outline' },
  warning: { hue: 'amber', icon: 'warning-outline' },
  error: { hue: 'red', icon: 'alert-circle-outline' },
} satisfies Record<string, { hue: Hue; icon: IconName }>;

interface NoticeProps {
  tone: keyof typeof TONES;
  title?: string;
  message: string;
  /** Rendered below the message, such as a button. */
  children?: ReactNode;
}

export function Notice({ tone, title, message, children }: NoticeProps): ReactNode {
  const { hue, icon } = TONES[tone];
  const { tint, border } = useTheme().hues[hue];
  return (
    <Column
      gap={12}
      style={{
        padding: 12,
        borderRadius: RADII.field,
        borderWidth: 1,
        borderColor: border,
        backgroundColor: tint,
      }}
    >
      <Row gap={8} align="flex-start" role={tone === 'error' ? 'alert' : undefined}>
        <Icon name={icon} size={18} color={hue} />
        <Column fill gap={2}>
          {title ? (
            <Text variant="secondary" weight="heavy" color={hue}>
              {title}
            </Text>
          ) : null}
          <Text variant="secondary" color={hue}>
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}
