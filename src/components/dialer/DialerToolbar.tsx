import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Icon, type IconButtonProps, Row, Text, Touchable } from '../common';

export function DialerToolbar({ actions }: { actions: IconButtonProps[] }): ReactNode {
  return (
    <Card padding={0}>
      <Row align="flex-start">
        {actions.map(({ label, icon, isDisabled, onPress }) => (
          <Touchable key={label} disabled={isDisabled} onPress={onPress} style={styles.action}>
            <Icon name={icon} color="primaryText" />
            <Text variant="caption" weight="semibold" align="center" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 8,
  },
});
