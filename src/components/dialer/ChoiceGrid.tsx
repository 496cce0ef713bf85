import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Column, Icon, Row, Text, type Tile, Touchable } from '../common';

export type Choice = Tile & { detail?: string };

/** Two columns of large tinted buttons, for one-handed use. */
export function ChoiceGrid({ choices }: { choices: Choice[] }): ReactNode {
  const { hues } = useTheme();
  return (
    <Row wrap gap={8} align="stretch">
      {choices.map(({ label, detail, icon, hue, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          accessibilityHint={detail}
          onPress={onPress}
          style={[
            styles.button,
            { backgroundColor: hues[hue].tint, borderColor: hues[hue].border },
          ]}
        >
          <Icon name={icon} size={22} color={hue} />
          <Column fill>
            <Text weight="semibold" color={hue}>
              {label}
            </Text>
            {detail ? (
              <Text variant="caption" color={hue} numberOfLines={1}>
                {detail}
              </Text>
            ) : null}
          </Column>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 60,
    paddingVertical: 6,
    paddingStart: 14,
    paddingEnd: 4,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
});
