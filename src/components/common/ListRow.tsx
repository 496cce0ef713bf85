import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hue } from '@/theme/tokens';

import { Card } from './Card';
import { Icon, type IconName, IconTile } from './Icon';
import { Column, Divider, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: ReactNode;
  icon?: IconName;
  hue?: Hue;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. It lies outside the row's press area, so it can be a control. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  icon,
  hue = 'blue',
  leading,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} hue={isDestructive ? 'red' : hue} />)}
      <Column fill>
        <Text weight="semibold" color={isDestructive ? 'danger' : 'textPrimary'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="secondary" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </Column>
      {onPress && !trailing && !isDestructive && (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      )}
    </>
  );
  return (
    <Row gap={12}>
      {onPress ? (
        <Touchable style={styles.content} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card padding={0} gap={0} style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: 12,
  },
  group: { paddingStart: 12, paddingEnd: 12 },
});
