import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { RADII } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Column, Icon, Row, Text, type Tile, Touchable, useIsScreenNarrow } from '../common';

const MIN_CHOICE_WIDTH = 136;

export type Choice = Tile & { detail?: string };

/** Two columns of large tinted buttons, for one-handed use. Large text gets one column. */
export function ChoiceGrid({ choices }: { choices: Choice[] }): ReactNode {
  const { hues } = useTheme();
  const hidesIcons = useIsScreenNarrow() && choices.filter(({ detail }) => detail).length > 1;
  const flexBasis = MIN_CHOICE_WIDTH * useWindowDimensions().fontScale;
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
            { flexBasis, backgroundColor: hues[hue].tint, borderColor: hues[hue].border },
          ]}
        >
          {!hidesIcons && <Icon name={icon} size={22} color={hue} />}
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
    minWidth: '45%',
    flexGrow: 1,
    flexShrink: 1,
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
