import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { Column, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  action?: { label: string; onPress(): void };
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column style={{ marginTop: -4 }}>
      <Row gap={12} style={{ minHeight: MIN_TOUCH_SIZE }}>
        <Text role="heading" variant="heading" fill style={{ paddingVertical: 8 }}>
          {title}
        </Text>
        {action && (
          <Touchable
            onPress={action.onPress}
            style={{
              minHeight: MIN_TOUCH_SIZE,
              minWidth: MIN_TOUCH_SIZE,
              justifyContent: 'center',
              alignItems: 'flex-end',
            }}
          >
            <Text weight="semibold" color="primaryText">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      <Column gap={8}>{children}</Column>
    </Column>
  );
}
